import fc from 'fast-check';

import { createHashtable, createList, createObject, type ClixmlValue } from '@/protocols/psrp/clixml/ClixmlValue';

/** Any UTF-16 code units, mixed with pieces of escape sequences. */
export const clixmlTextArbitrary = fc.string({
  unit: fc.oneof(
    fc.nat(0xffff).map((codeUnit) => String.fromCharCode(codeUnit)),
    fc.constantFrom('_x', '000A', '005F', '_', '&', 'lt;', '<', '"', '\n', '\u001b'),
  ),
});

export const clixmlValueArbitrary = fc.letrec<{ value: ClixmlValue }>((tie) => ({
  value: fc.oneof(
    { maxDepth: 3 },
    fc.oneof(fc.constant(null), fc.boolean(), fc.maxSafeInteger(), clixmlTextArbitrary),
    fc.array(tie('value'), { maxLength: 3 }).map(createList),
    fc.array(fc.tuple(tie('value'), tie('value')), { maxLength: 3 }).map(createHashtable),
    fc.dictionary(clixmlTextArbitrary, tie('value'), { maxKeys: 3 }).map(createObject),
  ),
})).value;

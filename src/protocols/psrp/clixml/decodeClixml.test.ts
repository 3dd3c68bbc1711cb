import fc from 'fast-check';

import { MAX_XML_DEPTH } from '@/constants/limits';
import { clixmlValueArbitrary } from '@test/support/clixmlArbitraries';

import { PsrpProtocolError } from '../PsrpProtocolError';
import { getItems, getMember, getNumber } from './ClixmlValue';
import { decodeClixml } from './decodeClixml';
import { encodeClixml } from './encodeClixml';

const createNestedLists = (count: number) => '<Obj><LST>'.repeat(count) + '</LST></Obj>'.repeat(count);

describe('decodeClixml', () => {
  it('inverts encodeClixml', () => {
    fc.assert(
      fc.property(clixmlValueArbitrary, (value) => {
        expect(decodeClixml(encodeClixml(value))).toEqual(value);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it.each([
    ['\ufeff<S>a_x000A_b</S>', 'a\nb'],
    ['<S>_x005F_x000A_</S>', '_x000A_'],
    ['<S>&amp;lt; &#39; &#x1F600;</S>', "&lt; ' 😀"],
    ['<S />', ''],
    ['\ufeff', null],
  ])('decodes %j', (xml, expected) => {
    expect(decodeClixml(xml)).toBe(expected);
  });

  it('reads the value of an enum', () => {
    expect(getNumber(decodeClixml('<Obj RefId="0"><ToString>Red</ToString><I32>12</I32></Obj>'))).toBe(12);
  });

  it('resolves references to objects and type names', () => {
    const first = '<Obj RefId="1"><TN RefId="0"><T>Widget</T></TN></Obj>';
    const xml = `<Obj RefId="0"><LST>${first}<Ref RefId="1" /><Obj RefId="2"><TNRef RefId="0" /></Obj></LST></Obj>`;

    expect(getItems(decodeClixml(xml))).toEqual(Array(3).fill({ kind: 'object', typeNames: ['Widget'] }));
  });

  it('finds both adapted and extended properties', () => {
    const value = decodeClixml('<Obj><Props><S N="a">1</S></Props><MS><S N="b">2</S></MS></Obj>');

    expect([getMember(value, 'a'), getMember(value, 'b')]).toEqual(['1', '2']);
  });

  it('accepts nesting up to the limit', () => {
    expect(getItems(decodeClixml(createNestedLists(MAX_XML_DEPTH / 2)))).toHaveLength(1);
  });

  it('refuses nesting above the limit', () => {
    expect(() => decodeClixml(createNestedLists(100_000))).toThrow('MAX_XML_DEPTH');
  });

  it.each(['<S>a', '<S>a</B>', '<Obj><MS>', '<S>&nbsp;</S>', '<!DOCTYPE S><S />'])('refuses %s', (xml) => {
    expect(() => decodeClixml(xml)).toThrow(PsrpProtocolError);
  });
});

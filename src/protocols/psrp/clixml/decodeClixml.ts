import { createPrimitive, type ClixmlObject, type ClixmlValue } from './ClixmlValue';
import { XmlReader, type StartTag } from './XmlReader';

const NUMBER_TAG_NAMES = new Set(['By', 'SB', 'U16', 'I16', 'U32', 'I32', 'U64', 'I64', 'Sg', 'Db', 'D']);

/** Decodes the body of one PSRP message. References make the result a graph, which can have cycles. */
export function decodeClixml(xml: string): ClixmlValue {
  // `trim` also removes the byte order mark, which is all that the server sends for `$null`.
  if (xml.trim() === '') return null;
  const reader = new XmlReader(xml);
  return new ClixmlDecoder(reader).readValue(reader.readStartTag());
}

class ClixmlDecoder {
  private readonly objectsByRefId = new Map<string | undefined, ClixmlObject>();
  private readonly typeNamesByRefId = new Map<string | undefined, string[]>();

  constructor(private readonly reader: XmlReader) {}

  readValue(tag: StartTag): ClixmlValue {
    if (tag.tagName === 'Obj') return this.readObject(tag);
    // A property set is a named <MS> inside another.
    if (tag.tagName === 'MS') return { kind: 'object', extendedProperties: this.readProperties(tag) };
    // A progress record is the one primitive that holds elements.
    if (tag.tagName === 'PR') return { kind: 'object', items: this.readItems(tag) };

    const text = this.reader.readText(tag);
    switch (tag.tagName) {
      case 'S':
        return text;
      case 'B':
        return text === 'true';
      case 'Nil':
        return null;
      case 'Ref':
        return this.objectsByRefId.get(tag.refId) ?? null;
      default:
        return NUMBER_TAG_NAMES.has(tag.tagName) ? Number(text) : createPrimitive(tag.tagName, text);
    }
  }

  private readObject(tag: StartTag): ClixmlObject {
    const object: ClixmlObject = { kind: 'object' };
    this.objectsByRefId.set(tag.refId, object);
    this.reader.readChildren(tag, (childTag) => this.readObjectPart(object, childTag));
    return object;
  }

  private readObjectPart(object: ClixmlObject, tag: StartTag): void {
    switch (tag.tagName) {
      case 'TN':
        object.typeNames = this.reader.readChildren(tag, (typeTag) => this.reader.readText(typeTag));
        this.typeNamesByRefId.set(tag.refId, object.typeNames);
        break;
      case 'TNRef':
        this.reader.readText(tag);
        object.typeNames = this.typeNamesByRefId.get(tag.refId);
        break;
      case 'ToString':
        object.displayText = this.reader.readText(tag);
        break;
      case 'LST':
      case 'IE':
      case 'STK':
      case 'QUE':
        object.items = this.readItems(tag);
        break;
      case 'DCT':
        object.entries = this.reader.readChildren(tag, (entryTag) => {
          const entry = this.readProperties(entryTag);
          return [entry.get('Key') ?? null, entry.get('Value') ?? null];
        });
        break;
      case 'Props':
        object.adaptedProperties = this.readProperties(tag);
        break;
      case 'MS':
        object.extendedProperties = this.readProperties(tag);
        break;
      default:
        object.baseValue = this.readValue(tag);
    }
  }

  private readItems(tag: StartTag): ClixmlValue[] {
    return this.reader.readChildren(tag, (itemTag) => this.readValue(itemTag));
  }

  private readProperties(tag: StartTag): Map<string, ClixmlValue> {
    return new Map(this.reader.readChildren(tag, (childTag) => [childTag.name ?? '', this.readValue(childTag)]));
  }
}

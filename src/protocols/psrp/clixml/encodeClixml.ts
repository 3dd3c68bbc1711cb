import { escapeText } from './clixmlText';
import type { ClixmlObject, ClixmlValue } from './ClixmlValue';

export function encodeClixml(value: ClixmlValue): string {
  return new ClixmlEncoder().encodeValue(value);
}

class ClixmlEncoder {
  private nextRefId = 0;
  private readonly refIdsByTypeElements = new Map<string, number>();

  encodeValue(value: ClixmlValue, name?: string): string {
    const attributes = name === undefined ? '' : ` N="${escapeText(name)}"`;
    if (value === null) return `<Nil${attributes} />`;
    if (typeof value === 'string') return encodeElement('S', escapeText(value), attributes);
    if (typeof value === 'boolean') return encodeElement('B', String(value), attributes);
    if (typeof value === 'number') return encodeElement(getNumberTagName(value), String(value), attributes);
    if (value.kind === 'primitive') return encodeElement(value.tagName, escapeText(value.text), attributes);
    const refId = this.nextRefId++;
    return encodeElement('Obj', this.encodeObjectContent(value), `${attributes} RefId="${refId}"`);
  }

  private encodeObjectContent(object: ClixmlObject): string {
    let xml = '';
    if (object.typeNames) xml += this.encodeTypeNames(object.typeNames);
    if (object.displayText !== undefined) xml += encodeElement('ToString', escapeText(object.displayText));
    if (object.baseValue !== undefined) xml += this.encodeValue(object.baseValue);
    if (object.items) xml += encodeElement('LST', object.items.map((item) => this.encodeValue(item)).join(''));
    if (object.entries) {
      const entryElements = object.entries.map(([key, value]) =>
        encodeElement('En', this.encodeValue(key, 'Key') + this.encodeValue(value, 'Value')),
      );
      xml += encodeElement('DCT', entryElements.join(''));
    }
    if (object.adaptedProperties) xml += encodeElement('Props', this.encodeProperties(object.adaptedProperties));
    if (object.extendedProperties) xml += encodeElement('MS', this.encodeProperties(object.extendedProperties));
    return xml;
  }

  /** Repeated type names would be most of the message that starts a command. */
  private encodeTypeNames(typeNames: string[]): string {
    const typeElements = typeNames.map((typeName) => encodeElement('T', escapeText(typeName))).join('');
    const earlierRefId = this.refIdsByTypeElements.get(typeElements);
    if (earlierRefId !== undefined) return `<TNRef RefId="${earlierRefId}" />`;
    const refId = this.refIdsByTypeElements.size;
    this.refIdsByTypeElements.set(typeElements, refId);
    return encodeElement('TN', typeElements, ` RefId="${refId}"`);
  }

  private encodeProperties(properties: Map<string, ClixmlValue>): string {
    return [...properties].map(([name, value]) => this.encodeValue(value, name)).join('');
  }
}

function encodeElement(tagName: string, content: string, attributes = ''): string {
  return `<${tagName}${attributes}>${content}</${tagName}>`;
}

function getNumberTagName(value: number): string {
  if (value === (value | 0)) return 'I32';
  return Number.isSafeInteger(value) ? 'I64' : 'Db';
}

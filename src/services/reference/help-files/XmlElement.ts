import { XMLParser } from 'fast-xml-parser';

import { MAX_XML_DEPTH } from '@/constants/limits';

import { collapseWhitespace } from '../page/html';
import { HelpFileError } from './HelpFileError';

/** Element and attribute names are local and in lower case, because generators disagree on prefixes and case. */
export interface XmlElement {
  name: string;
  attributes: Map<string, string>;
  children: (XmlElement | string)[];
}

/** fast-xml-parser's ordered form: one key that is `#text` or the tag name, and `:@` for attributes. */
type OrderedNode = Record<string, unknown>;

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  trimValues: false,
  ignorePiTags: true,
  jPath: false,
  // Numeric character references are decoded only with this option.
  htmlEntities: true,
  maxNestedTags: MAX_XML_DEPTH,
});

/** `xml` is one well-formed element. */
export function parseXmlElement(xml: string): XmlElement {
  let nodes: OrderedNode[];
  try {
    nodes = parser.parse(xml) as OrderedNode[];
  } catch (cause) {
    throw new HelpFileError(`The XML cannot be read: ${cause instanceof Error ? cause.message : ''}`, { cause });
  }
  const element = nodes.map(convertNode).find((node) => typeof node !== 'string');
  if (!element) throw new HelpFileError('The XML has no root element.');
  return element;
}

/** Follows `path` through child elements, and returns every element at its end. */
export function findElements(parent: XmlElement | undefined, ...path: string[]): XmlElement[] {
  let elements = parent ? [parent] : [];
  for (const name of path) {
    const parents = elements;
    elements = [];
    for (const { children } of parents) {
      for (const child of children) if (typeof child !== 'string' && child.name === name) elements.push(child);
    }
  }
  return elements;
}

/** All descendant text, in order. */
export function getRawText(node: XmlElement | string | undefined): string {
  if (typeof node === 'object') return node.children.map(getRawText).join('');
  // Carriage returns arrive as `&#xD;`. PlatyPS 1.x separates paragraphs with `&#x80;`.
  return node?.replace(/[\0-\x08\x0B-\x1F\x7F-\x9F]/g, '') ?? '';
}

/** The text of the first element at `path`, on one line. */
export function getText(parent: XmlElement | undefined, ...path: string[]): string {
  return collapseWhitespace(getRawText(findElements(parent, ...path)[0]));
}

function convertNode(node: OrderedNode): XmlElement | string {
  if (typeof node['#text'] === 'string') return node['#text'];
  const tagName = Object.keys(node).find((key) => key !== ':@') ?? '';
  const attributes = Object.entries((node[':@'] ?? {}) as Record<string, string>);
  const children = node[tagName];
  return {
    name: tagName.toLowerCase(),
    attributes: new Map(attributes.map(([name, value]) => [name.toLowerCase(), value])),
    children: Array.isArray(children) ? (children as OrderedNode[]).map(convertNode) : [],
  };
}

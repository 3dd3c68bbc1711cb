import { removeIndentation } from '../page/renderPlainText';
import type { HelpExample, HelpLink } from '../renderCommandHelp';
import { findElements, getRawText, getText, type XmlElement } from './XmlElement';

/** Joins the paragraphs under every element at `path` with blank lines. */
export function getParagraphs(parent: XmlElement | undefined, ...path: string[]): string {
  return findElements(parent, ...path)
    .flatMap(({ children }) => (children.some(isParagraph) ? children : [children.map(getRawText).join('')]))
    .map((node) => removeXmlIndentation(getRawText(node)))
    .filter(Boolean)
    .join('\n\n');
}

export function readExample(example: XmlElement): HelpExample {
  return {
    title: getText(example, 'title'),
    introduction: getParagraphs(example, 'introduction'),
    code: findElements(example, 'code').map(getRawText).join('\n'),
    remarks: getParagraphs(example, 'remarks'),
  };
}

/** Commands list `navigationLink` elements. Providers list those, or plain lines. */
export function readRelatedLinks(topic: XmlElement): HelpLink[] {
  const links = findElements(topic, 'relatedlinks', 'navigationlink');
  if (links.length > 0) return links.map((link) => ({ text: getText(link, 'linktext'), uri: getText(link, 'uri') }));
  return getParagraphs(topic, 'relatedlinks')
    .split('\n')
    .map((text) => ({ text, uri: '' }));
}

export function listFieldValues(value: string): string[] {
  return value.split(/[\s,]+/).filter(Boolean);
}

function isParagraph(node: XmlElement | string): boolean {
  return typeof node !== 'string' && node.name.startsWith('para');
}

function removeXmlIndentation(text: string): string {
  const [firstLine, ...otherLines] = text.trim().split('\n');
  return [firstLine, ...removeIndentation(otherLines)].join('\n');
}

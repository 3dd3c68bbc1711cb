import { MAX_XML_DEPTH } from '@/constants/limits';

import { PsrpProtocolError } from '../PsrpProtocolError';
import { unescapeText } from './clixmlText';

export interface StartTag {
  tagName: string;
  /** The attribute `N`. */
  name: string | undefined;
  refId: string | undefined;
  isEmpty: boolean;
}

const START_TAG_PATTERN = /<(\w+)(?: N="([^"]*)")?(?: RefId="([^"]*)")? ?(\/?)>/y;

/** A pull reader for the XML that PowerShell's serializer writes: no prolog, comment, CDATA or DTD. */
export class XmlReader {
  private index = 0;
  private depth = 0;

  constructor(private readonly xml: string) {}

  readStartTag(): StartTag {
    START_TAG_PATTERN.lastIndex = this.findNextTag();
    const match = START_TAG_PATTERN.exec(this.xml);
    if (!match) throw new PsrpProtocolError(`Expected a start tag at index ${this.index}`);
    this.index = START_TAG_PATTERN.lastIndex;
    const [, tagName = '', name, refId, slash] = match;
    return { tagName, name: name && unescapeText(name), refId, isEmpty: slash === '/' };
  }

  /** Reads the rest of an element that holds only text. */
  readText(tag: StartTag): string {
    if (tag.isEmpty) return '';
    const text = this.xml.slice(this.index, this.findNextTag());
    this.readEndTag(tag);
    return unescapeText(text);
  }

  /** Reads the rest of an element that holds elements. `readChild` must read the rest of each child. */
  readChildren<Child>(tag: StartTag, readChild: (childTag: StartTag) => Child): Child[] {
    const children: Child[] = [];
    if (tag.isEmpty) return children;
    this.depth += 1;
    if (this.depth > MAX_XML_DEPTH) throw new PsrpProtocolError(`CLIXML depth exceeds MAX_XML_DEPTH ${MAX_XML_DEPTH}`);
    while (this.xml[this.findNextTag() + 1] !== '/') children.push(readChild(this.readStartTag()));
    this.readEndTag(tag);
    this.depth -= 1;
    return children;
  }

  private readEndTag({ tagName }: StartTag): void {
    const endTag = `</${tagName}>`;
    const start = this.findNextTag();
    if (!this.xml.startsWith(endTag, start)) throw new PsrpProtocolError(`Mismatched end tag at index ${start}`);
    this.index = start + endTag.length;
  }

  private findNextTag(): number {
    const tagIndex = this.xml.indexOf('<', this.index);
    if (tagIndex === -1) throw new PsrpProtocolError(`CLIXML is truncated after index ${this.index}`);
    return tagIndex;
  }
}

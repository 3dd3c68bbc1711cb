import { XMLValidator } from 'fast-xml-parser';

import { MAX_HELP_TOPIC_SOURCE_LENGTH } from '@/constants/limits';
import { truncateText } from '@/utils/truncateText';

import type { HelpTopic } from '../HelpTopic';
import { convertMamlCommand } from './convertMamlCommand';
import { convertMamlProvider } from './convertMamlProvider';
import { HelpFileError } from './HelpFileError';
import { parseXmlElement } from './XmlElement';

const MAX_REASON_LENGTH = 200;
const TOPIC_PLACEHOLDER = '<command></command>';

/** Comments and CDATA are matched so that a tag inside them is not. */
const TOPIC_TAG_PATTERN =
  /<!--[\s\S]*?(?:-->|$)|<!\[CDATA\[[\s\S]*?(?:\]\]>|$)|<(\/?)(?:\w{1,40}:)?(?:command|providerHelp)(?:\s[^<>]*)?>/gi;

/**
 * Yields each topic with the fraction of the file that has been read. Each topic's element is validated and parsed on
 * its own, so that the caller can pause between topics and a large file never has to be held as one tree.
 */
export function* readMamlTopics(xml: string): Generator<{ topic: HelpTopic; fraction: number }> {
  const { outline, topicSources } = splitDocument(xml);
  if (XMLValidator.validate(outline) !== true) throw describeMalformedXml(xml);
  const root = parseXmlElement(outline);
  if (!['helpitems', 'command'].includes(root.name)) {
    throw new HelpFileError(`This XML is not PowerShell help (MAML). Its root element is not helpItems.`);
  }
  let topicCount = 0;
  for (const [index, source] of topicSources.entries()) {
    if (source.length > MAX_HELP_TOPIC_SOURCE_LENGTH) throw new HelpFileError('A topic in this file is too large.');
    if (XMLValidator.validate(source) !== true) throw describeMalformedXml(xml);
    const element = parseXmlElement(source);
    const topic = element.name === 'command' ? convertMamlCommand(element) : convertMamlProvider(element);
    if (!topic) continue;
    topicCount += 1;
    yield { topic, fraction: (index + 1) / topicSources.length };
  }
  if (topicCount === 0)
    throw new HelpFileError('This help file is well-formed, but describes no commands or providers.');
}

/** `outline` is the document with a placeholder for each outermost `command` and `providerHelp` element. */
function splitDocument(xml: string): { outline: string; topicSources: string[] } {
  const topicSources: string[] = [];
  let outline = '';
  let copiedLength = 0;
  let topicStart = 0;
  let depth = 0;
  for (const { 0: tag, 1: closingSlash, index } of xml.matchAll(TOPIC_TAG_PATTERN)) {
    if (closingSlash === undefined || tag.endsWith('/>')) continue;
    if (closingSlash === '') {
      if (depth === 0) topicStart = index;
      depth += 1;
      continue;
    }
    depth -= 1;
    if (depth !== 0) continue;
    outline += xml.slice(copiedLength, topicStart) + TOPIC_PLACEHOLDER;
    copiedLength = index + tag.length;
    topicSources.push(xml.slice(topicStart, copiedLength));
  }
  return { outline: outline + xml.slice(copiedLength), topicSources };
}

/** Validates the whole document, because a position within one element would mean nothing to the user. */
function describeMalformedXml(xml: string): HelpFileError {
  const result = XMLValidator.validate(xml);
  if (result === true) return new HelpFileError('The XML is not well-formed.');
  const { msg: reason, line, col: column = 1 } = result.err;
  // The validator reports several unclosed elements as a JSON list at line 1.
  const unclosedName = /^Invalid '\[.*"([^"]+)"\]' found/.exec(reason)?.[1];
  if (unclosedName) {
    const lines = xml.trimEnd().split('\n');
    const position = `Line ${lines.length}, column ${(lines.at(-1) ?? '').length + 1}`;
    return new HelpFileError(`${position}: The file ends before '${unclosedName.slice(0, 80)}' is closed.`);
  }
  return new HelpFileError(`Line ${line}, column ${column}: ${truncateText(reason, MAX_REASON_LENGTH)}`);
}

import {
  MAX_HELP_FILE_BYTES,
  MAX_HELP_FILE_TOPICS,
  MAX_HELP_TOPIC_SOURCE_LENGTH,
  MAX_STORED_VALUE_BYTES,
} from '@/constants/limits';
import { decodeText } from '@/utils/decodeText';
import { formatByteCount } from '@/utils/formatByteCount';
import { formatCount } from '@/utils/formatCount';
import { getUtf8ByteLength } from '@/utils/getUtf8ByteLength';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { convertAboutText } from './help-files/convertAboutText';
import { HelpFileError } from './help-files/HelpFileError';
import { parseAliasText } from './help-files/parseAliasText';
import { readMamlTopics } from './help-files/readMamlTopics';
import type { HelpTopic } from './HelpTopic';
import { renderAliasTopic } from './renderAliasTopic';

/** How long parsing holds the JavaScript thread before it lets the screen update. */
const TIME_SLICE_MS = 30;

const ABOUT_FILE_PATTERN = /^about_.*\.(?:txt|md)$|\.help(?: \(\d+\))?\.txt$/i;

/** Reads MAML, about text or an alias list. Throws a UserFacingError that names the cause for an invalid file. */
export function parseHelpFile(fileName: string, bytes: Uint8Array): HelpTopic[] {
  return [...readDistinctTopics(fileName, bytes)].map(({ topic }) => topic);
}

/** As `parseHelpFile`, without blocking the screen. `onProgress` receives a fraction. */
export async function parseHelpFileIncrementally(
  fileName: string,
  bytes: Uint8Array,
  onProgress: (fraction: number) => void,
): Promise<HelpTopic[]> {
  const topics: HelpTopic[] = [];
  let sliceStartMs = Date.now();
  for (const { topic, fraction } of readDistinctTopics(fileName, bytes)) {
    topics.push(topic);
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) continue;
    onProgress(fraction);
    await yieldToEventLoop();
    sliceStartMs = Date.now();
  }
  return topics;
}

export function validateHelpFileSize(byteCount: number): void {
  if (byteCount > MAX_HELP_FILE_BYTES) {
    throw new HelpFileError(
      `This file is larger than ${formatByteCount(MAX_HELP_FILE_BYTES)}, the limit for help files.`,
    );
  }
}

/** The first topic of each name wins. */
function* readDistinctTopics(fileName: string, bytes: Uint8Array): ReturnType<typeof readMamlTopics> {
  validateHelpFileSize(bytes.length);
  const topicIds = new Set<string>();
  for (const result of readTopics(fileName, decodeText(bytes).text.replace(/\r\n?/g, '\n'))) {
    if (topicIds.has(result.topic.id)) continue;
    topicIds.add(result.topic.id);
    validateTopicCount(topicIds.size);
    validateTopicSize(result.topic);
    yield result;
  }
}

function* readTopics(fileName: string, text: string): ReturnType<typeof readMamlTopics> {
  if (!/\S/.test(text)) throw new HelpFileError('This file is empty.');
  if (text.includes('\0')) {
    throw new HelpFileError('This file is not text, or is UTF-16 without a byte order mark. Save it as UTF-8.');
  }
  const isXml = /^\s*<(?:\?xml|!--|(?:\w+:)?(?:helpItems|command|providerHelp)\b)/i.test(text);
  if (ABOUT_FILE_PATTERN.test(fileName) ? /^<\?xml/.test(text) : isXml || /\.(?:xml|maml)$/i.test(fileName)) {
    yield* readMamlTopics(text);
    return;
  }
  if (text.length > MAX_HELP_TOPIC_SOURCE_LENGTH) throw new HelpFileError('This text file is too large.');
  if (ABOUT_FILE_PATTERN.test(fileName) || /^(?:TOPIC|SHORT DESCRIPTION) *$/m.test(text)) {
    yield { topic: convertAboutText(getAboutTopicName(fileName), text), fraction: 1 };
    return;
  }
  const aliases = parseAliasText(text);
  if (!aliases) throw new HelpFileError('This is not a help file. Add MAML help XML, an about topic or an alias list.');
  if (aliases.length === 0) throw new HelpFileError('This alias file lists no aliases.');
  validateTopicCount(aliases.length);
  for (const [index, alias] of aliases.entries()) {
    yield { topic: renderAliasTopic({ ...alias, source: 'custom' }), fraction: (index + 1) / aliases.length };
  }
}

/** Drops the extensions, and the ` (2)` that a second import of the same name receives. */
function getAboutTopicName(fileName: string): string {
  const name = fileName.replace(/(?: \(\d+\))?(?:\.help)?(?: \(\d+\))?\.\w+$/i, '');
  return name || fileName || 'about_Untitled';
}

function validateTopicCount(topicCount: number): void {
  if (topicCount > MAX_HELP_FILE_TOPICS) {
    throw new HelpFileError(`This file has more than ${formatCount(MAX_HELP_FILE_TOPICS, 'topic')}. Split it.`);
  }
}

function validateTopicSize(topic: HelpTopic): void {
  // The search text is stored under a key of its own, and is shorter than the page.
  if (getUtf8ByteLength(JSON.stringify({ ...topic, searchText: '' })) > MAX_STORED_VALUE_BYTES) {
    throw new HelpFileError(`The topic ${topic.name} is larger than ${formatByteCount(MAX_STORED_VALUE_BYTES)}.`);
  }
}

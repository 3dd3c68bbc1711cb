import { isValid, parse, parseISO } from 'date-fns';

const RFC_822_DATE = /^(?:[a-z]+, *)?(\d{1,2} [a-z]{3} \d{4} \d{1,2}:\d{2})(:\d{2})? ([+-]\d{4}|[a-z]+)$/i;
const ISO_DATE_PREFIX = /^\d{4}-\d{2}-\d{2}/;

const ZONE_OFFSETS: Record<string, string> = {
  GMT: '+0000',
  UT: '+0000',
  UTC: '+0000',
  Z: '+0000',
  EDT: '-0400',
  EST: '-0500',
  CDT: '-0500',
  CST: '-0600',
  MDT: '-0600',
  MST: '-0700',
  PDT: '-0700',
  PST: '-0800',
};

/** Reads the RFC 822 dates of RSS and the ISO 8601 dates of Atom, and returns an ISO 8601 timestamp in UTC. */
export function parseFeedDate(text: string): string | undefined {
  const date = ISO_DATE_PREFIX.test(text) ? parseISO(text) : parseRfc822Date(text);
  if (!date || !isValid(date)) return undefined;
  const timestamp = date.toISOString();
  // A zone offset can move the year outside four digits, which the stored format does not allow.
  return ISO_DATE_PREFIX.test(timestamp) ? timestamp : undefined;
}

// Engines differ in which of these forms `new Date(text)` accepts.
function parseRfc822Date(text: string): Date | null {
  const match = RFC_822_DATE.exec(text);
  if (!match) return null;
  const [, dateAndTime, seconds = ':00', zone = ''] = match;
  return parse(`${dateAndTime}${seconds} ${ZONE_OFFSETS[zone.toUpperCase()] ?? zone}`, 'd MMM yyyy H:mm:ss xx', 0);
}

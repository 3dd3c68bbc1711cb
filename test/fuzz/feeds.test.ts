import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { feedSchema } from '@/services/feeds/feedSchema';
import { InvalidFeedError, parseFeed } from '@/services/feeds/parseFeed';
import { FUZZ_PARAMETERS, FUZZ_TIMEOUT_MS } from '@test/support/fuzzParameters';

const SAMPLE_FEEDS = [
  readFileSync('dev/public/feeds/blog.xml', 'utf8'),
  readFileSync('dev/public/feeds/social.xml', 'utf8'),
  `<feed><title>T</title><entry><id>1</id><link href="https://a.example/"/><updated>2026-01-02T03:04:05Z</updated>
   <content type="xhtml"><div>a <b>b</b></div></content><summary type="html">&lt;p&gt;</summary></entry></feed>`,
];

const ELEMENT_NAMES = ['rss', 'channel', 'item', 'feed', 'entry', 'title', 'link', 'pubDate', 'content', '__proto__'];
const FRAGMENTS = [
  ...ELEMENT_NAMES.flatMap((name) => [`<${name}>`, `</${name}>`, `<${name}/>`]),
  ...['<![CDATA[', ']]>', '<!--', '-->', '<?', '<!DOCTYPE a [<!ENTITY b "&b;">]>', '&b;', '&#xD800;', '&#0;', '"', '<'],
  ...['javascript:', '9999-12-31T23:59:59-12:00', '31 Dec 9999 23:59 -1200'],
];

const editArbitrary = fc.record({
  index: fc.nat(),
  deletedLength: fc.nat(40),
  insertedText: fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'binary', maxLength: 6 })),
});

const mutatedFeedArbitrary = fc
  .tuple(fc.constantFrom(...SAMPLE_FEEDS), fc.array(editArbitrary, { minLength: 1, maxLength: 5 }))
  .map(([sample, edits]) =>
    edits.reduce((text, { index, deletedLength, insertedText }) => {
      const start = index % (text.length + 1);
      return text.slice(0, start) + insertedText + text.slice(start + deletedLength);
    }, sample),
  );

const assembledFeedArbitrary = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 30 })
  .map((fragments) => `<rss><channel><item><title>A</title>${fragments.join('')}</item></channel></rss>`);

function parseOrReject(text: string) {
  try {
    return parseFeed('blog', Buffer.from(text));
  } catch (error) {
    if (error instanceof InvalidFeedError) return null;
    throw error;
  }
}

it(
  'returns a storable feed with web links only, or throws InvalidFeedError',
  () => {
    const property = fc.property(fc.oneof(mutatedFeedArbitrary, assembledFeedArbitrary), (text) => {
      const feed = parseOrReject(text);
      if (feed === null) return;
      const { items } = feedSchema.parse({ ...feed, fetchedAt: '2026-01-01T00:00:00Z' });
      expect(items.filter(({ link }) => link !== undefined && !/^https?:\/\//i.test(link))).toEqual([]);
    });
    fc.assert(property, FUZZ_PARAMETERS);
  },
  FUZZ_TIMEOUT_MS,
);

it.each(['<![CDATA[', '<!--', '<p ', '&', '&#', ' ', '<br>The post a appeared first on '])(
  'terminates on a very long description that repeats "%s"',
  (fragment) => {
    const description = fragment.replaceAll('<', '&lt;').repeat(1_000_000 / fragment.length / 2);

    const feed = parseOrReject(
      `<rss><channel><item><title>A</title><description>${description}</description></item></channel></rss>`,
    );

    expect(feed?.items).toHaveLength(1);
  },
);

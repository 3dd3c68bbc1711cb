import { utf8ToBytes } from '@noble/hashes/utils.js';

import { MAX_FEED_BODY_LENGTH, MAX_FEED_ITEMS } from '@/constants/limits';

import { InvalidFeedError, parseFeed } from './parseFeed';

function parseItems(xml: string) {
  return parseFeed('blog', utf8ToBytes(xml)).items;
}

function parseRssItems(...items: string[]) {
  return parseItems(`<rss><channel>${items.map((item) => `<item>${item}</item>`).join('')}</channel></rss>`);
}

function parseAtomEntry(entry: string) {
  return parseItems(`<feed xmlns="http://www.w3.org/2005/Atom"><entry>${entry}</entry></feed>`)[0];
}

describe('RSS', () => {
  it('reads a WordPress item without its markup and footer', () => {
    const items = parseRssItems(`
      <title>What&#8217;s new in 7.50</title>
      <link>https://blog.example/?p=1&amp;x=2</link>
      <guid isPermaLink="false">post-1</guid>
      <pubDate>Wed, 11 Aug 2021 23:47:32 +0200</pubDate>
      <description><![CDATA[<p>Use <code>a &lt; b</code> [&#8230;]</p>
        <p>The post <a href="/">What’s new</a> appeared first on <a href="/">Blog</a>.</p>]]></description>`);

    expect(items).toEqual([
      {
        id: 'post-1',
        source: 'blog',
        title: 'What’s new in 7.50',
        body: 'Use a < b […]',
        link: 'https://blog.example/?p=1&x=2',
        publishedAt: '2021-08-11T21:47:32.000Z',
      },
    ]);
  });

  it('keeps the text of a Bluesky post as written', () => {
    const [item] = parseRssItems('<guid>at://did/1</guid><description>Use &lt;b&gt;&#xA;or &amp;amp;</description>');

    expect(item?.body).toBe('Use <b>\nor &amp;');
  });

  it('reads the escaped HTML of a Mastodon post', () => {
    const [item] = parseRssItems('<description>&lt;p&gt;One&lt;br /&gt;Two &amp;amp; three&lt;/p&gt;</description>');

    expect(item?.body).toBe('One\nTwo & three');
  });

  it.each(['<script>alert(1)</script>', 'List<string>'])('keeps %s as text', (text) => {
    expect(parseRssItems(`<description><![CDATA[<p>${text}</p>]]></description>`)[0]?.body).toBe(text);
  });

  it.each(['javascript:alert(1)', 'file:///etc/hosts', 'poshdeck://oauth/dropbox'])('drops the link %s', (link) => {
    expect(parseRssItems(`<title>A</title><link>${link}</link>`)[0]).toMatchObject({ title: 'A', link: undefined });
  });

  it.each([
    ['06 Dec 2023 00:19 +0000', '2023-12-06T00:19:00.000Z'],
    ['Wed, 6 Dec 2023 00:19:05 GMT', '2023-12-06T00:19:05.000Z'],
    ['Wed, 06 Dec 2023 00:19:05 PST', '2023-12-06T08:19:05.000Z'],
    ['2023-12-06T00:19:05+01:00', '2023-12-05T23:19:05.000Z'],
    ['31 Feb 2023 00:19 +0000', undefined],
    ['yesterday', undefined],
  ])('reads the date %s', (text, expectedTimestamp) => {
    expect(parseRssItems(`<title>A</title><pubDate>${text}</pubDate>`)[0]?.publishedAt).toBe(expectedTimestamp);
  });

  it('sorts newest first, with undated items last', () => {
    const items = parseRssItems(
      '<title>Undated</title>',
      '<title>Old</title><pubDate>01 Jan 2025 00:00 GMT</pubDate>',
      '<title>New</title><pubDate>01 Jan 2026 00:00 GMT</pubDate>',
    );

    expect(items.map((item) => item.title)).toEqual(['New', 'Old', 'Undated']);
  });

  it('keeps one item for a repeated id', () => {
    expect(parseRssItems('<guid>1</guid><title>A</title>', '<guid>1</guid><title>B</title>')).toHaveLength(1);
  });

  it('keeps at most MAX_FEED_ITEMS items', () => {
    const items = Array.from({ length: MAX_FEED_ITEMS + 1 }, (_, index) => `<title>${index}</title>`);

    expect(parseRssItems(...items)).toHaveLength(MAX_FEED_ITEMS);
  });

  it('truncates a long body between characters', () => {
    const [item] = parseRssItems(`<description>${'😀'.repeat(MAX_FEED_BODY_LENGTH)}</description>`);

    expect(item?.body).toBe(`${'😀'.repeat(MAX_FEED_BODY_LENGTH / 2 - 1)}…`);
  });

  it('accepts a feed without items', () => {
    expect(parseRssItems()).toEqual([]);
  });

  it('does not expand entities that a DOCTYPE defines', () => {
    const xml =
      '<!DOCTYPE rss [<!ENTITY big "expanded">]><rss><channel><item><title>&big;</title></item></channel></rss>';

    expect(parseItems(xml)[0]?.title).toBe('&big;');
  });
});

describe('Atom', () => {
  it('uses the alternate link', () => {
    const entry = parseAtomEntry(
      '<title>A</title><link rel="self" href="https://a.example/1.xml"/><link href="https://a.example/?a=1&amp;b=2"/>',
    );

    expect(entry?.link).toBe('https://a.example/?a=1&b=2');
  });

  it('uses the update time when there is no publication time', () => {
    const entry = parseAtomEntry('<title>A</title><updated>2026-01-02T03:04:05Z</updated>');

    expect(entry?.publishedAt).toBe('2026-01-02T03:04:05.000Z');
  });

  it.each([
    ['text', 'Use &lt;b&gt; here', 'Use <b> here'],
    ['html', 'Use &lt;b&gt;Name&lt;/b&gt; here', 'Use Name here'],
    ['xhtml', '<div xmlns="http://www.w3.org/1999/xhtml">Use <b>Name</b> &lt;i&gt;</div>', 'Use Name <i>'],
  ])('reads content of type %s', (type, content, expectedBody) => {
    expect(parseAtomEntry(`<content type="${type}">${content}</content>`)?.body).toBe(expectedBody);
  });
});

it.each([
  ['an empty reply', ''],
  ['a web page', '<html><body><rss></rss>Sign in to Wi-Fi</body></html>'],
  ['JSON', '{"error":"not found"}'],
  ['a feed that is cut short', '<rss><channel><item><title>A</title></item>'],
  ['excessive nesting', `<rss><channel>${'<a>'.repeat(5000)}</channel></rss>`],
])('rejects %s', (_description, text) => {
  expect(() => parseItems(text)).toThrow(InvalidFeedError);
});

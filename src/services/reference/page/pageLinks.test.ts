import { createTopicHref, parsePageLink } from './pageLinks';

it.each(['%', '?', '..', 'grö', 'a b&c#d+'])('carries the topic name %s through a link', (name) => {
  expect(parsePageLink(createTopicHref(name))).toEqual({ kind: 'topic', topicId: name });
});

it.each(['javascript:alert(1)', 'web:javascript:alert(1)', 'web:file:///a', 'tel:123', 'copy:-1'])(
  'ignores %s',
  (href) => {
    expect(parsePageLink(href)).toBeNull();
  },
);

import type { TopicKind } from '@/services/reference/HelpTopic';

export const TOPIC_KIND_LABELS: Record<TopicKind, { segment: string; singular: string; plural: string }> = {
  cmdlet: { segment: 'Cmdlets', singular: 'cmdlet', plural: 'cmdlets' },
  about: { segment: 'About', singular: 'about topic', plural: 'about topics' },
  provider: { segment: 'Providers', singular: 'provider', plural: 'providers' },
  alias: { segment: 'Aliases', singular: 'alias', plural: 'aliases' },
};

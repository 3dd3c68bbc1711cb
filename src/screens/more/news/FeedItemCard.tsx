import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import type { FeedItem } from '@/services/feeds/feedSchema';
import { formatRecentTime } from '@/utils/formatRecentTime';

const EXCERPT_LINE_COUNT = 4;

interface FeedItemCardProps {
  item: FeedItem;
  /** Absent while links cannot be opened. */
  onOpenLink?: (link: string) => void;
}

export function FeedItemCard({ item, onOpenLink }: FeedItemCardProps): ReactElement {
  const { title, body, link, publishedAt } = item;
  const hasTitle = title !== '';
  const canOpenLink = link !== undefined && onOpenLink !== undefined;

  const card = (
    <Panel style={[styles.card, item.source === 'social' && styles.socialCard]}>
      <View style={styles.details}>
        <AppText variant="caption" color="textMuted">
          {publishedAt ? formatRecentTime(publishedAt) : 'No date'}
        </AppText>
        {canOpenLink && <Icon name="open-in-new" size={16} color="accent" />}
      </View>
      {hasTitle && <AppText variant="name">{title}</AppText>}
      {body !== '' && (
        <AppText
          variant={hasTitle ? 'secondary' : 'body'}
          color={hasTitle ? 'textSecondary' : 'textPrimary'}
          numberOfLines={hasTitle && canOpenLink ? EXCERPT_LINE_COUNT : undefined}
        >
          {body}
        </AppText>
      )}
    </Panel>
  );
  if (!canOpenLink) return card;
  return (
    <Touchable role="link" onPress={() => onOpenLink(link)}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderLeftWidth: 3, borderLeftColor: colors.accent },
  socialCard: { borderLeftColor: colors.violet },
  details: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

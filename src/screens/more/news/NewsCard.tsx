import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { useStores } from '@/contexts/AppContext';
import type { MoreStackParams } from '@/navigation/routes';

export function NewsCard(): ReactElement {
  const navigation = useNavigation<NavigationProp<MoreStackParams>>();
  const { feeds } = useStores();
  const latestTitle = useStore(feeds, (state) => state.blog.feed?.items[0]?.title);

  // Only opening News contacts the feeds' publishers.
  useEffect(() => void feeds.getState().loadCachedFeeds(), [feeds]);

  return (
    <ListCard
      title="News"
      leading={<IconTile icon="newspaper-variant-outline" />}
      edgeColor="accent"
      onPress={() => navigation.navigate('News')}
    >
      <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
        {latestTitle ? `Latest: ${latestTitle}` : 'Blog and community posts'}
      </AppText>
    </ListCard>
  );
}

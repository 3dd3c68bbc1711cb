import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/AppContext';
import type { MoreStackParams } from '@/navigation/routes';

import { MoreCard } from '../MoreCard';

export function NewsCard(): ReactElement {
  const navigation = useNavigation<NavigationProp<MoreStackParams>>();
  const { feeds } = useStores();
  const latestTitle = useStore(feeds, (state) => state.blog.feed?.items[0]?.title);

  // Only opening News contacts the feeds' publishers.
  useEffect(() => void feeds.getState().loadCachedFeeds(), [feeds]);

  return (
    <MoreCard
      icon="newspaper-variant-outline"
      title="News"
      status={latestTitle ? `Latest: ${latestTitle}` : 'Blog and community posts'}
      onPress={() => navigation.navigate('News')}
    />
  );
}

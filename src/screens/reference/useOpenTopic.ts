import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';

import type { ReferenceStackParams } from '@/navigation/routes';

/** Pushes a page onto the nearest stack, so that Back returns to the previous page. */
export function useOpenTopic(): (topicId: string, anchor?: string) => void {
  const navigation = useNavigation<NativeStackNavigationProp<ReferenceStackParams>>();
  return useCallback((topicId, anchor) => navigation.push('TopicDetail', { topicId, anchor }), [navigation]);
}

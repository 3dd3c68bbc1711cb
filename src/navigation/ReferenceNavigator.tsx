import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ReferenceHomeScreen } from '@/screens/reference/ReferenceHomeScreen';
import { TopicDetailScreen } from '@/screens/reference/TopicDetailScreen';

import { navigatorOptions } from './navigatorOptions';
import type { ReferenceStackParams } from './routes';

const Stack = createNativeStackNavigator<ReferenceStackParams>();

export function ReferenceNavigator(): ReactElement {
  return (
    <Stack.Navigator {...navigatorOptions}>
      <Stack.Screen name="ReferenceHome" component={ReferenceHomeScreen} />
      <Stack.Screen name="TopicDetail" component={TopicDetailScreen} />
    </Stack.Navigator>
  );
}

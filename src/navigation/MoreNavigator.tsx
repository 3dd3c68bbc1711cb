import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CloudAccountsScreen } from '@/screens/more/cloud/CloudAccountsScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { NewsScreen } from '@/screens/more/news/NewsScreen';

import { navigatorOptions } from './navigatorOptions';
import type { MoreStackParams } from './routes';

const Stack = createNativeStackNavigator<MoreStackParams>();

export function MoreNavigator(): ReactElement {
  return (
    <Stack.Navigator {...navigatorOptions}>
      <Stack.Screen name="MoreHome" component={MoreScreen} />
      <Stack.Screen name="CloudAccounts" component={CloudAccountsScreen} />
      <Stack.Screen name="News" component={NewsScreen} />
    </Stack.Navigator>
  );
}

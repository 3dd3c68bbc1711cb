import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CloudAccountsScreen } from '@/screens/more/cloud/CloudAccountsScreen';
import { CustomHelpScreen } from '@/screens/more/custom-help/CustomHelpScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { NewsScreen } from '@/screens/more/news/NewsScreen';
import { AboutScreen } from '@/screens/more/settings/AboutScreen';
import { SettingsScreen } from '@/screens/more/settings/SettingsScreen';
import { TrustedKeysScreen } from '@/screens/more/settings/TrustedKeysScreen';

import { navigatorOptions } from './navigatorOptions';
import type { MoreStackParams } from './routes';

const Stack = createNativeStackNavigator<MoreStackParams>();

export function MoreNavigator(): ReactElement {
  return (
    <Stack.Navigator {...navigatorOptions}>
      <Stack.Screen name="MoreHome" component={MoreScreen} />
      <Stack.Screen name="CloudAccounts" component={CloudAccountsScreen} />
      <Stack.Screen name="News" component={NewsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="TrustedKeys" component={TrustedKeysScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="CustomHelp" component={CustomHelpScreen} />
    </Stack.Navigator>
  );
}

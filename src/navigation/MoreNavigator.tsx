import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { MoreScreen } from '@/screens/more/MoreScreen';

import { navigatorOptions } from './navigatorOptions';
import type { MoreStackParams } from './routes';

const Stack = createNativeStackNavigator<MoreStackParams>();

export function MoreNavigator(): ReactElement {
  return (
    <Stack.Navigator {...navigatorOptions}>
      <Stack.Screen name="MoreHome" component={MoreScreen} />
    </Stack.Navigator>
  );
}

import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '@/constants/theme';

/** A RefreshControl in the app's colours. Android's ScrollView passes it children, so every prop is forwarded. */
export function PullToRefresh(props: RefreshControlProps): ReactElement {
  return (
    <RefreshControl
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
      {...props}
    />
  );
}

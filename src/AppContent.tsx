import type { ReactElement } from 'react';

import { RootNavigator } from './navigation/RootNavigator';

/** The navigator, and the hosts that must outlive a screen. */
export function AppContent(): ReactElement {
  return (
    <>
      <RootNavigator />
    </>
  );
}

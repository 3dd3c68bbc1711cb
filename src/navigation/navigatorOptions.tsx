import type { ReactElement } from 'react';

import { ScreenErrorBoundary } from '@/components/ui/ScreenErrorBoundary';

/** Shared by every navigator: screens draw their own header, and each has its own error boundary. */
export const navigatorOptions = {
  // From iOS 26 a swipe to the right anywhere goes back, which competes with panning output, tables and code.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  screenLayout: ({ children }: { children: ReactElement }): ReactElement => (
    <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
  ),
};

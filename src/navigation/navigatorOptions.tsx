import type { ReactElement } from 'react';

import { ScreenErrorBoundary } from '@/components/ui/ScreenErrorBoundary';

/** Shared by every navigator: screens draw their own header, and each has its own error boundary. */
export const navigatorOptions = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactElement }): ReactElement => (
    <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
  ),
};

import type { ReactElement } from 'react';

import { GatewayPageHost } from './components/gateway/GatewayPageHost';
import { PromptHost } from './components/prompts/PromptHost';
import { useConnectionChecks } from './hooks/useConnectionChecks';
import { RootNavigator } from './navigation/RootNavigator';

/** The navigator, and the hosts that must outlive a screen. */
export function AppContent(): ReactElement {
  useConnectionChecks();
  return (
    <>
      <RootNavigator />
      <GatewayPageHost />
      <PromptHost />
    </>
  );
}

import { Component, type ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Confines a rendering error to one screen, so that open sessions survive it. */
export class ScreenErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        color="error"
        title="This screen ran into a problem"
        message="Your servers, scripts and open connections are not affected."
      >
        <Button label="Try again" onPress={() => this.setState({ hasFailed: false })} />
      </EmptyState>
    );
  }
}

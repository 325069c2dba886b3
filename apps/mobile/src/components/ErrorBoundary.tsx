import { EmptyState, Screen, Stack } from '@cratefold/ui';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

export class ErrorBoundary extends Component<PropsWithChildren, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        <Stack fill centered>
          <EmptyState
            icon="warning-outline"
            title="The needle skipped"
            message="Something went wrong in the app. What you had saved is safe."
            action={{ label: 'Start again', onPress: () => this.setState({ hasFailed: false }) }}
          />
        </Stack>
      </Screen>
    );
  }
}

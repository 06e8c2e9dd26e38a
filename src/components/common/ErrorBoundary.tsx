import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { FailureView } from './FailureView';
import { Screen } from './Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <FailureView
          title="That page would not show"
          message="Everything you have saved is still in your journal."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}

import { Component, type PropsWithChildren } from 'react';

import { RecoveryScreen } from './recovery-screen';

export class RenderErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <RecoveryScreen reason="renderError" onRetry={() => this.setState({ hasError: false })} />
    );
  }
}

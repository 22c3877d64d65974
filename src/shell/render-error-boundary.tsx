import type { QueryClient } from '@tanstack/react-query';
import { Component, type PropsWithChildren } from 'react';

import { RecoveryScreen } from './recovery-screen';

interface RenderErrorBoundaryProps extends PropsWithChildren {
  queryClient: QueryClient;
}

export class RenderErrorBoundary extends Component<
  RenderErrorBoundaryProps,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  retryRender = () => {
    // A query with `throwOnError` would throw its cached error again.
    this.props.queryClient.removeQueries({ predicate: ({ state }) => state.status === 'error' });
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen reason="renderError" onRetry={this.retryRender} />;
  }
}

import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { CrashScreen } from './CrashScreen';

type ErrorBoundaryProps = PropsWithChildren<{ onError: (error: unknown) => void }>;
type ErrorBoundaryState = { hasError: boolean };

/** Replaces `children` with the recovery screen after a render error. A restart mounts them afresh. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

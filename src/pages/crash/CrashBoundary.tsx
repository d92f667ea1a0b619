import { Component, type ReactNode } from 'react';
import { useServices } from '../../services/services';
import { CrashScreen } from './CrashScreen';

interface ErrorBoundaryProps {
  onError(error: unknown): void;
  children: ReactNode;
}

// React has no hook for an error boundary.
class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

export function CrashBoundary({ children }: { children: ReactNode }) {
  const { crashReporter } = useServices().device;
  return <ErrorBoundary onError={crashReporter.captureError}>{children}</ErrorBoundary>;
}

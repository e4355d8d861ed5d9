import { Component, type ErrorInfo, type PropsWithChildren, type ReactNode } from 'react';
import type { CrashReporter } from '../context/ServicesContext';

interface ErrorBoundaryProps extends PropsWithChildren {
  fallback: ReactNode;
  crashReporter: CrashReporter | undefined;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown, { componentStack }: ErrorInfo) {
    this.props.crashReporter?.reportError(error, componentStack);
  }

  override render() {
    return this.state.hasError ? this.props.fallback : this.props.children;
  }
}

import { Component, type ReactNode } from 'react';
import { CrashPage } from '@/pages/errors/CrashPage';

interface ErrorBoundaryProps {
  /** Offers a way back, where there is a screen to go back to. */
  onBack?: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <CrashPage onRetry={() => this.setState({ hasFailed: false })} onBack={this.props.onBack} />
    );
  }
}

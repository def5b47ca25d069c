import { Component, type ReactNode } from 'react';
import { Crashed } from './Crashed';

/** Catches a screen that fails to draw, so that the data stays within reach. */
export class ErrorBoundary extends Component<{ children: ReactNode }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  render() {
    return this.state.hasCrashed ? (
      <Crashed onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

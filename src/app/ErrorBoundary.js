import { Component } from 'react';

import { CrashPage } from '../pages/errors/CrashPage';

/** Confines a render error to its screen. The store and the other screens keep working. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <CrashPage onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

export default ErrorBoundary;

import { Component, type ContextType, type PropsWithChildren } from 'react';

import { RuntimeContext } from '@/shared/store/RuntimeContext';

import { CrashScreen } from './CrashScreen';

/** Reports a render error, and replaces `children` with the recovery screen until a retry. */
export class CrashBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  static contextType = RuntimeContext;

  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown) {
    const runtime = this.context as ContextType<typeof RuntimeContext>;
    runtime?.services.reportError(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}

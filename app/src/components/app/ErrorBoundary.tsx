import { Component, type ReactNode } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

interface Props {
  children(hasRecovered: boolean): ReactNode;
}

interface State {
  status: 'running' | 'failed' | 'recovered';
}

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { status: 'running' };

  static getDerivedStateFromError(): State {
    return { status: 'failed' };
  }

  override render(): ReactNode {
    if (this.state.status === 'failed')
      return <RecoveryScreen onRecover={() => this.setState({ status: 'recovered' })} />;
    return this.props.children(this.state.status === 'recovered');
  }
}

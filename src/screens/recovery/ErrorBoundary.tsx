import { Component, type PropsWithChildren } from 'react';
import RecoveryScreen from './RecoveryScreen';

type State = { hasError: boolean };

export default class ErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return (
        <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />
      );
    }
    return this.props.children;
  }
}

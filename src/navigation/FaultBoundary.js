import { NavigationContext } from '@react-navigation/native';
import { Component, use } from 'react';
import { CopyDetails } from '../components/ui/CopyDetails';
import { Failure } from '../components/ui/Message';
import { Screen } from '../components/ui/Screen';
import { useStringsOf } from '../utils/core/hooks/services';
import { logError } from '../utils/core/log';
import { faultStrings } from '../utils/core/strings/fault';

/**
 * Shows a way back, and a second try, in place of whatever throws while it is drawn.
 * @extends {Component<import('react').PropsWithChildren, { hasFailed: boolean }>}
 */
export class FaultBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  /** @param {unknown} error */
  componentDidCatch(error) {
    logError('draw a screen', error);
  }

  render() {
    return this.state.hasFailed ? <Fault onRetry={() => this.setState({ hasFailed: false })} /> : this.props.children;
  }
}

/** @param {{ onRetry: () => void }} props */
function Fault({ onRetry }) {
  const navigation = use(NavigationContext);
  const t = useStringsOf(faultStrings);
  return (
    <Screen scrolls title={t.title} onBack={navigation?.canGoBack() ? navigation.goBack : null}>
      <Failure inline title={t.failed} help={t.help} onRetry={onRetry} />
      <CopyDetails />
    </Screen>
  );
}

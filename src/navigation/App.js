import { startTransition, useEffect, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { layout, SchemeContext } from '../components/theme';
import { PALETTES } from '../components/theme/tokens';
import { NoticeTimers } from '../components/ui/NoticeBar';
import { LaunchProblem } from '../screens/launch/LaunchProblem';
import { ServicesContext, useSetting } from '../utils/core/hooks/services';
import { afterLaunch, initialMetrics, paintShell, rightToLeft } from '../utils/platform/shell';
import { keyboardAvoidance, useSystemScheme } from '../utils/platform/system';
import { FaultBoundary } from './FaultBoundary';
import { RootStack } from './RootStack';

/** Background work waits this long, so that the first screen has the device to itself. */
const FIRST_SCREEN_MS = 2000;

/** @param {{ services: import('../utils/services').Services }} props */
export function App({ services }) {
  const [status, setStatus] = useState(services.launch.get);
  useEffect(() => {
    // As a transition, the first render pauses often, so the database's replies are not kept waiting.
    const follow = () => startTransition(() => setStatus(services.launch.get()));
    follow();
    return services.launch.subscribe(follow);
  }, [services]);
  useEffect(() => {
    const timer = status === 'ready' ? setTimeout(services.resume, FIRST_SCREEN_MS) : undefined;
    return () => clearTimeout(timer);
  }, [services, status]);
  if (status === 'starting') return null;
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        {/* Outside the theme: in a browser, drawing the view that sets the direction draws every other again. */}
        <KeyboardAvoidingView behavior={keyboardAvoidance} {...rightToLeft.viewProps} style={layout.fill}>
          <Themed>{status === 'ready' ? <RootStack /> : <LaunchProblem status={status} />}</Themed>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </ServicesContext>
  );
}

/** @param {{ children: import('react').ReactNode }} props */
function Themed({ children }) {
  const theme = useSetting('theme');
  const systemScheme = useSystemScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  useEffect(() => paintShell(scheme, PALETTES[scheme].paper), [scheme]);
  useEffect(afterLaunch, []);
  return (
    <SchemeContext value={scheme}>
      <FaultBoundary>{children}</FaultBoundary>
      <NoticeTimers />
    </SchemeContext>
  );
}

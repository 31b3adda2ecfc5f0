import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { NoticeBar } from '../components/NoticeBar';
import { SchemeContext } from '../components/theme';
import { PALETTES } from '../components/theme/tokens';
import { LaunchProblem } from '../screens/launch/LaunchProblem';
import { ServicesContext, useSetting, useStore } from '../utils/hooks/services';
import { afterLaunch, paintShell, rightToLeft } from '../utils/platform/shell';
import { useSystemScheme } from '../utils/platform/system';
import { RootStack } from './RootStack';

/** @param {{ services: import('../utils/services').Services }} props */
export function App({ services }) {
  const status = useStore(services.launch);
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {status !== 'starting' && (
          <Themed>{status === 'ready' ? <RootStack /> : <LaunchProblem status={status} />}</Themed>
        )}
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
      <View {...rightToLeft.viewProps} style={styles.root}>
        {children}
        <NoticeBar />
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

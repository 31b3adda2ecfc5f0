import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../components/theme';
import { Screen } from '../../components/ui/Screen';
import { useReadAhead } from '../../utils/quran/useReadAhead';
import { AdhkarNow } from './AdhkarNow';
import { ContinueListening } from './ContinueListening';
import { ContinueReading } from './ContinueReading';
import { DatePanel } from './DatePanel';
import { LatestBookmarks } from './LatestBookmarks';
import { SearchBar } from './SearchBar';
import { SectionGrid } from './SectionGrid';

export function HomeScreen() {
  useReadAhead();
  // The top of the page is painted first.
  const isSettled = useDeferredValue(true, false);
  return (
    <Screen scrolls>
      <View style={styles.parts}>
        <DatePanel />
        <SearchBar />
        <ContinueReading />
        {isSettled && <ContinueListening />}
        <AdhkarNow />
        {isSettled && (
          <>
            <SectionGrid />
            <LatestBookmarks />
          </>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ parts: { gap: space.md, paddingTop: space.lg } });

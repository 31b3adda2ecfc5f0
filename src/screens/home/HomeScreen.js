import { StyleSheet, View } from 'react-native';
import { space } from '../../components/theme';
import { Screen } from '../../components/ui/Screen';
import { AdhkarNow } from './AdhkarNow';
import { ContinueListening } from './ContinueListening';
import { ContinueReading } from './ContinueReading';
import { DatePanel } from './DatePanel';
import { KhatmahCard } from './KhatmahCard';
import { LatestBookmarks } from './LatestBookmarks';
import { SearchBar } from './SearchBar';
import { SectionGrid } from './SectionGrid';

export function HomeScreen() {
  return (
    <Screen scrolls>
      <View style={styles.parts}>
        <DatePanel />
        <SearchBar />
        <ContinueReading />
        <KhatmahCard />
        <ContinueListening />
        <AdhkarNow />
        <SectionGrid />
        <LatestBookmarks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ parts: { gap: space.md, paddingTop: space.lg } });

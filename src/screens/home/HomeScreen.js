import { StyleSheet, View } from 'react-native';
import { NoBookmarks } from '../../components/quran/NoBookmarks';
import { space } from '../../components/theme';
import { Screen } from '../../components/ui/Screen';
import { useServices, useStore } from '../../utils/core/hooks/services';
import { ContinueReading } from './ContinueReading';
import { DatePanel } from './DatePanel';
import { DueCard } from './DueCard';
import { SearchBar } from './SearchBar';
import { SectionGrid } from './SectionGrid';

export function HomeScreen() {
  return (
    <Screen scrolls>
      <View style={styles.parts}>
        <DatePanel />
        <SearchBar />
        <ContinueReading />
        <DueCard />
        <SectionGrid />
        <UnreadableBookmarks />
      </View>
    </Screen>
  );
}

/** Or else the bookmarks would leave Home without a word. */
function UnreadableBookmarks() {
  const { status } = useStore(useServices().bookmarks);
  return status === 'loading' || status === 'ready' ? null : <NoBookmarks status={status} inline />;
}

const styles = StyleSheet.create({ parts: { gap: space.sm, paddingTop: space.sm } });

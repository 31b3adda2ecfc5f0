import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, space } from '../../components/theme';
import { Button, IconButton } from '../../components/ui/Button';
import { FilterBox } from '../../components/ui/FilterBox';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useFontScale } from '../../utils/platform/access';
import { useOpenReader } from '../../utils/quran/hooks';
import { quranStrings } from '../../utils/quran/strings';
import { GoToSheet } from './GoToSheet';
import { HizbList } from './HizbList';
import { JuzList } from './JuzList';
import { SurahList } from './lists';
import { PlaceList } from './PlaceList';

const LARGE_TEXT = 1.2;

export function IndexScreen() {
  const navigation = useAppNavigation();
  const openReader = useOpenReader();
  const t = useStringsOf(quranStrings);
  const [list, setList] = useState(/** @type {'surahs' | 'juzs' | 'hizbs' | 'places'} */ ('surahs'));
  const [filter, setFilter] = useState('');
  const [isGoToOpen, setGoToOpen] = useState(false);
  const isCrowded = useFontScale() > LARGE_TEXT;
  const goTo = { label: t.goTo.short, onPress: () => setGoToOpen(true) };
  return (
    <Screen
      title={t.index.title}
      actions={
        <>
          {isCrowded ? <IconButton icon="book-arrow-left-outline" {...goTo} /> : <Button kind="plain" {...goTo} />}
          <IconButton
            icon="bookmark-multiple-outline"
            label={t.bookmarks.title}
            onPress={() => navigation.navigate('Bookmarks')}
          />
        </>
      }
    >
      <View style={styles.controls}>
        <Segments
          label={t.index.title}
          options={{ surahs: t.index.surahs, juzs: t.index.juzs, hizbs: t.index.hizbs, places: t.index.places }}
          value={list}
          onChange={setList}
        />
        {list === 'surahs' && (
          <FilterBox
            label={t.index.filter}
            placeholder={isCrowded ? t.index.shortFilter : t.index.filter}
            value={filter}
            onChange={setFilter}
          />
        )}
      </View>
      {list === 'surahs' && <SurahList filter={filter} />}
      {list === 'juzs' && <JuzList />}
      {list === 'hizbs' && <HizbList />}
      {list === 'places' && <PlaceList />}
      {isGoToOpen && <GoToSheet onGo={openReader} onClose={() => setGoToOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { ...column, gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
});

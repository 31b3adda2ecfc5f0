import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, space } from '../../components/theme';
import { Button, IconButton } from '../../components/ui/Button';
import { FilterBox } from '../../components/ui/FilterBox';
import { List } from '../../components/ui/List';
import { Loaded } from '../../components/ui/Loaded';
import { Message } from '../../components/ui/Message';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { UnseenStatus } from '../../components/ui/UnseenStatus';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStringsOf } from '../../utils/core/hooks/services';
import { openingWords } from '../../utils/core/rules/arabic';
import { useContents } from '../../utils/library/hooks/texts';
import { SECTIONS } from '../../utils/library/rules/library';
import { libraryStrings } from '../../utils/library/strings';
import { quranStrings } from '../../utils/quran/strings';
import { EntryRow } from './EntryRow';
import { GoToHadith } from './GoToHadith';
import { Missing } from './Missing';
import { ResumeReading } from './ResumeReading';
import { useHasRoom } from './useHasRoom';
import { useTitleFilter } from './useTitleFilter';

/** @typedef {import('../../utils/library/rules/library').Section} Section */

const MOST_UNFILTERED = 12;
const MOST_TYPED = 100;
const LONGEST_TITLE = 32;

/**
 * A table of contents: of a category, or with null of a whole section.
 * @param {{ section: Section, category: string | null }} props
 */
export function Contents({ section, category }) {
  const t = useStringsOf(libraryStrings);
  const query = useContents(section, category);
  const trail = query.data?.trail ?? [];
  const [own, parent] = [t.sections[section], ...trail.map(({ name }) => name)].reverse();
  // Some of Bukhari's chapter names run to a paragraph.
  const [title, subtitle] = own.length > LONGEST_TITLE ? [parent, openingWords(own)] : [own, parent];
  const canGoTo = section === 'bukhari' && query.data?.entries.length !== 0;
  return (
    <Screen title={title} subtitle={subtitle} actions={canGoTo && <GoToButton />} query={query}>
      {({ entries }) => {
        if (entries.length > 0) return <Entries section={section} trail={trail} entries={entries} />;
        if (category) return <Missing />;
        return <Message icon="book-off-outline" title={t.notInstalled} help={t.notInstalledHelp} />;
      }}
    </Screen>
  );
}

function GoToButton() {
  const label = useStringsOf(quranStrings).goTo.short;
  const [isOpen, setOpen] = useState(false);
  const open = () => setOpen(true);
  return (
    <>
      {useHasRoom() ? (
        <Button kind="plain" label={label} onPress={open} />
      ) : (
        <IconButton icon="dialpad" label={label} onPress={open} />
      )}
      {isOpen && <GoToHadith onClose={() => setOpen(false)} />}
    </>
  );
}

/** @param {{ section: Section } & NonNullable<ReturnType<typeof useContents>['data']>} props */
function Entries({ section, trail, entries }) {
  const t = useStringsOf(libraryStrings);
  const navigation = useAppNavigation();
  const hasRoom = useHasRoom();
  const [typed, setTyped] = useState('');
  const filter = useDeferredValue(typed);
  const { find, deeper, begin } = useTitleFilter(section, trail.at(-1)?.id ?? null, entries);
  const found = find(filter);
  const searchTexts = { label: t.searchTexts, onPress: () => navigation.navigate('Search', { q: typed }) };
  const note = trail.at(-1)?.note ?? t.bylines[section];
  const titleCount = entries.reduce((count, { itemCount }) => count + (section === 'dhikr' ? 1 : (itemCount ?? 1)), 0);
  const bookDepth = SECTIONS[section].hasWorks ? 1 : 0;
  return (
    <>
      <View style={styles.head}>
        {note && (
          <Text variant="note" style={styles.spaced}>
            {note}
          </Text>
        )}
        {titleCount > MOST_UNFILTERED && (
          <View style={styles.spaced}>
            <FilterBox
              label={t.filter}
              placeholder={hasRoom ? t.filter : t.search}
              value={typed}
              onChange={(text) => {
                begin();
                setTyped(text);
              }}
              onFocus={begin}
              maxLength={MOST_TYPED}
            />
            <UnseenStatus>{filter && deeper.data ? t.matches(found.length) : ''}</UnseenStatus>
          </View>
        )}
      </View>
      {found.length > 0 ? (
        // A new filter starts from the top, where its best match is.
        <List key={filter} items={found} Row={EntryRow} rowHeight={57} />
      ) : (
        <Loaded query={deeper}>
          {() => <Message icon="magnify" title={t.noMatch} help={t.noMatchHelp} action={searchTexts} />}
        </Loaded>
      )}
      {trail.length <= bookDepth && typed === '' && <ResumeReading section={section} work={trail[0]?.id} />}
    </>
  );
}

const styles = StyleSheet.create({
  head: { ...column, paddingHorizontal: space.lg, paddingBottom: space.xs },
  spaced: { marginTop: space.md },
});

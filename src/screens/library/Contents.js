import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FilterBox } from '../../components/FilterBox';
import { List } from '../../components/List';
import { Loaded } from '../../components/Loaded';
import { Message } from '../../components/Message';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { column, space } from '../../components/theme';
import { readContents } from '../../utils/data/library';
import { openingWords } from '../../utils/domain/arabic';
import { createFilter, SECTIONS } from '../../utils/domain/library';
import { useContent } from '../../utils/hooks/queries';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useStrings, useStringsOf } from '../../utils/hooks/services';
import { libraryStrings } from '../../utils/i18n/library';
import { EntryRow } from './EntryRow';
import { GoToHadith } from './GoToHadith';
import { Missing } from './Missing';
import { ResumeReading } from './ResumeReading';

/** @typedef {import('../../utils/domain/library').Section} Section */

const MOST_UNFILTERED = 12;
const MOST_TYPED = 100;
const LONGEST_TITLE = 32;

/**
 * A table of contents: of a category, or with null of a whole section.
 * @param {{ section: Section, category: string | null }} props
 */
export function Contents({ section, category }) {
  const navigation = useAppNavigation();
  const { goTo } = useStrings();
  const t = useStringsOf(libraryStrings);
  const query = useContent(SECTIONS[section].database, readContents, section, category);
  const [isGoToOpen, setGoToOpen] = useState(false);
  const trail = query.value?.trail ?? [];
  const [own, parent] = [t.sections[section], ...trail.map(({ name }) => name)].reverse();
  // Some of Bukhari's chapter names run to a paragraph.
  const [title, subtitle] = own.length > LONGEST_TITLE ? [parent, openingWords(own)] : [own, parent];
  const canGoTo = section === 'bukhari' && query.value?.entries.length !== 0;
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      onBack={navigation.goBack}
      actions={canGoTo && <Button kind="plain" label={goTo.short} onPress={() => setGoToOpen(true)} />}
    >
      <Loaded query={query}>
        {({ entries }) => {
          if (entries.length > 0) return <Entries section={section} trail={trail} entries={entries} />;
          if (category) return <Missing />;
          return <Message icon="book-off-outline" title={t.notInstalled} help={t.notInstalledHelp} />;
        }}
      </Loaded>
      {isGoToOpen && <GoToHadith onClose={() => setGoToOpen(false)} />}
    </Screen>
  );
}

/** @param {{ section: Section } & Awaited<ReturnType<typeof readContents>>} props */
function Entries({ section, trail, entries }) {
  const t = useStringsOf(libraryStrings);
  const [typed, setTyped] = useState('');
  const filter = useDeferredValue(typed);
  const find = useMemo(() => createFilter(entries.map((entry) => ({ ...entry, section }))), [entries, section]);
  const list = useMemo(() => {
    const found = find(filter);
    if (found.length === 0) return <Message icon="magnify" title={t.noMatch} help={t.noMatchHelp} />;
    // A new filter starts from the top, where its best match is.
    return <List key={filter} items={found} Row={EntryRow} rowHeight={57} />;
  }, [find, filter, t]);
  const note = trail.at(-1)?.note;
  const bookDepth = SECTIONS[section].hasWorks ? 1 : 0;
  return (
    <>
      <View style={styles.head}>
        {note && (
          <Text variant="caption" color="gold" style={styles.spaced}>
            {note}
          </Text>
        )}
        {entries.length > MOST_UNFILTERED && (
          <View style={styles.spaced}>
            <FilterBox label={t.filter} value={typed} onChange={setTyped} maxLength={MOST_TYPED} />
          </View>
        )}
      </View>
      {list}
      {trail.length <= bookDepth && typed === '' && <ResumeReading section={section} work={trail[0]?.id} />}
    </>
  );
}

const styles = StyleSheet.create({
  head: { ...column, paddingHorizontal: space.lg, paddingBottom: space.xs },
  spaced: { marginTop: space.md },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { Heading, Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { openingWords } from '../../utils/core/rules/arabic';
import { deedsStrings } from '../../utils/deeds/strings';
import { khatmahStrings } from '../../utils/khatmah/strings';
import { useSummaries } from '../../utils/library/hooks/summaries';
import { sectionOf } from '../../utils/library/rules/library';
import { libraryStrings } from '../../utils/library/strings';
import { quranStrings } from '../../utils/quran/strings';
import { backupStrings } from '../../utils/storage/backup/strings';

/** @typedef {import('../../utils/storage/backup/rules/choices').Conflict} Conflict */
/** @typedef {import('../../utils/storage/backup/service').Choices} Choices */

const SIDES = /** @type {const} */ (['device', 'file']);
const SHOWN_AT_A_TIME = 10;

/** @param {{ conflicts: Conflict[], choices: Choices, onChange: (choices: Choices) => void }} props */
export function Conflicts({ conflicts, choices, onChange }) {
  const t = useStringsOf(backupStrings);
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  const describe = useDescriptions(conflicts);
  return (
    <View style={styles.conflicts}>
      <View>
        <Heading variant="strong">{t.conflicts}</Heading>
        <Text variant="caption">{t.conflictsHelp}</Text>
      </View>
      {conflicts.length > 2 && (
        <View style={styles.pair}>
          {SIDES.map((side) => (
            <Button
              key={side}
              grow
              kind="outlined"
              label={t.keepAll[side]}
              onPress={() => onChange(Object.fromEntries(conflicts.map(({ id }) => [id, side])))}
            />
          ))}
        </View>
      )}
      {conflicts.slice(0, shown).map((conflict) => {
        const [subject] = describe[conflict.kind](conflict.device);
        return (
          <View key={conflict.id} role="radiogroup" aria-label={subject}>
            <Text variant="overline">{subject}</Text>
            {SIDES.map((side) => (
              <ListRow
                key={side}
                role="radio"
                aria-checked={choices[conflict.id] === side}
                title={describe[conflict.kind](conflict[side])[1]}
                detail={t.sides[side]}
                icon={choices[conflict.id] === side ? 'radiobox-marked' : 'radiobox-blank'}
                onPress={() => onChange({ ...choices, [conflict.id]: side })}
              />
            ))}
          </View>
        );
      })}
      {shown < conflicts.length && (
        <Button
          kind="plain"
          label={t.showMore(conflicts.length - shown)}
          onPress={() => setShown(shown + SHOWN_AT_A_TIME)}
        />
      )}
    </View>
  );
}

/** @type {(conflicts: Conflict[]) => Record<Conflict['kind'], (version: any) => [subject: string, value: string]>} */
function useDescriptions(conflicts) {
  const shared = useStringsOf(quranStrings);
  const t = useStringsOf(backupStrings);
  const deeds = useStringsOf(deedsStrings);
  const khatmah = useStringsOf(khatmahStrings);
  const library = useStringsOf(libraryStrings);
  const items = useSummaries(
    conflicts.flatMap(({ kind, device, file }) => (kind === 'bookPlace' ? [device.item_id, file.item_id] : [])),
  );
  return {
    readingPlace: (place) => [t.readingPlace, shared.reference(place)],
    note: (bookmark) => [t.noteAt(shared.reference(bookmark)), bookmark.note],
    deedTitle: ({ title }) => [t.deedTitle, title],
    deedEntry: ({ title, day, target, value }) => [
      `${title}، ${deeds.date(day)}`,
      target === null ? t.ticked : deeds.progress(value, target),
    ],
    khatmah: (row) => [khatmah.whichRuns, khatmah.version(row.next_page, row.started_on)],
    bookPlace({ item_id: id }) {
      const section = sectionOf(id);
      const item = items?.find((found) => found.id === id);
      const where = item
        ? `${library.origin(item)}، ${openingWords(item.title)}`
        : items
          ? library.missing
          : shared.loading;
      return [section ? t.placeIn(shared.sections[section]) : t.tables.book_place, where];
    },
  };
}

const styles = StyleSheet.create({
  conflicts: { gap: space.md, marginTop: space.sm },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

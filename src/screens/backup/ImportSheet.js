import { useState } from 'react';
import { View } from 'react-native';
import { row, ruled, space, themedStyles } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { AlertText, Heading, Text } from '../../components/ui/Text';
import { useServices, useStore, useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { localDate } from '../../utils/core/rules/dayKeys';
import { isSameAyah } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';
import { useBackup } from '../../utils/storage/backup/hooks';
import { backupStrings } from '../../utils/storage/backup/strings';
import { Conflicts } from './Conflicts';
import { TaskOutcome, useTask } from './useTask';

/**
 * @typedef {{
 *   backup: import('../../utils/storage/backup/service').OpenBackup,
 *   conflicts: import('../../utils/storage/backup/rules/choices').Conflict[],
 * }} Opened
 */

/**
 * Shows what a file holds and what there is to choose, imports it, and then shows what came of that.
 * @param {Opened & { explain: (error: unknown) => string, onClose: () => void }} props
 */
export function ImportSheet({ backup, conflicts, explain, onClose }) {
  const backups = useBackup();
  const shared = useStringsOf(quranStrings);
  const t = useStringsOf(backupStrings);
  const place = useStore(useServices().place);
  const [placeBefore] = useState(place);
  const [choices, setChoices] = useState(() => Object.fromEntries(conflicts.map(({ id, kept }) => [id, kept])));
  const [gains, setGains] = useState(/** @type {Record<string, number> | null} */ (null));
  const date = shared.date.gregorian(localDate(new Date(backup.exportedAt)));
  const { start, outcome, isBusy } = useTask(
    'import',
    async (say) => {
      say({ message: t.importing });
      setGains(await backups.restore(backup, choices));
    },
    explain,
  );
  // An import cannot be called off, and its result must be seen.
  const close = () => isBusy() || onClose();

  if (gains) {
    return (
      <Sheet title={t.gained} onClose={onClose}>
        <AlertText color="accent">{t.imported(date)}</AlertText>
        <Tally counts={gains} empty={t.gainedNothing} />
        {place && !(placeBefore && isSameAyah(place, placeBefore)) && (
          <Line label={t.readingPlace} value={shared.reference(place)} />
        )}
        <Button label={t.done} onPress={onClose} />
      </Sheet>
    );
  }
  const counts = Object.fromEntries(Object.entries(backup.tables).map(([table, rows]) => [table, rows.length]));
  return (
    <Sheet title={t.backupOf(date)} onClose={close}>
      <Heading variant="strong">{t.holds}</Heading>
      <Tally counts={counts} empty={t.holdsNothing} />
      {backup.readingPlace && <Line label={t.readingPlace} value={shared.reference(backup.readingPlace)} />}
      {conflicts.length > 0 && <Conflicts conflicts={conflicts} choices={choices} onChange={setChoices} />}
      <Text variant="caption">{t.settingsReplaced}</Text>
      <TaskOutcome outcome={outcome} />
      <Button label={t.confirm} onPress={start} />
      <Button kind="plain" label={shared.cancel} onPress={close} />
    </Sheet>
  );
}

/** @param {{ counts: Record<string, number>, empty: string }} props */
function Tally({ counts, empty }) {
  const { number } = useStrings();
  const lines = Object.entries(useStringsOf(backupStrings).tables).filter(([table]) => counts[table] > 0);
  if (lines.length === 0) return <Text color="muted">{empty}</Text>;
  return lines.map(([table, label]) => <Line key={table} label={label} value={number(counts[table])} />);
}

/** @param {{ label: string, value: string }} props */
function Line({ label, value }) {
  const styles = useStyles();
  return (
    <View accessible testID="backup-line" style={styles.line}>
      <Text style={styles.label}>{label}</Text>
      <Text variant="emphasis">{value}</Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // The rule takes the place of the sheet's gap.
  line: { ...row, flexWrap: 'wrap', marginTop: -space.md, paddingVertical: space.xs, ...ruled(colors) },
  label: { flexGrow: 1 },
}));

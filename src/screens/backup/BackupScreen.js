import { useState } from 'react';
import { View } from 'react-native';
import { ruled, space, themedStyles } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Heading, Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { isDiskFull } from '../../utils/core/rules/diskFull';
import { DISK_FULL } from '../../utils/core/strings/diskFull';
import { deleteDocumentCopies, pickDocument, saveDocument } from '../../utils/platform/documents';
import { meStrings } from '../../utils/settings/strings/me';
import { useBackup } from '../../utils/storage/backup/hooks';
import { BackupRefused } from '../../utils/storage/backup/rules/file';
import { backupStrings } from '../../utils/storage/backup/strings';
import { ImportSheet } from './ImportSheet';
import { TaskOutcome, useTask } from './useTask';

export function BackupScreen() {
  return (
    <Screen title={useStringsOf(meStrings).me.backup} scrolls>
      <Export />
      <Import />
    </Screen>
  );
}

function Export() {
  const backups = useBackup();
  const t = useStringsOf(backupStrings);
  const { start, outcome } = useTask(
    'export',
    async (say) => {
      say({ message: t.exporting });
      try {
        const fate = await saveDocument(await backups.make());
        say({ message: t.exported[fate], failed: fate === 'dismissed' });
      } catch (error) {
        // Half a file would hold on to the last of the space.
        deleteDocumentCopies();
        throw error;
      }
    },
    (error) =>
      error instanceof BackupRefused ? t.exportOversized : isDiskFull(error) ? DISK_FULL.export : t.exportFailed,
  );
  return (
    <View style={useStyles().task}>
      <Heading>{t.exportTitle}</Heading>
      <Text color="muted">{t.exportHelp}</Text>
      <Button label={t.export} icon="tray-arrow-up" onPress={start} />
      <TaskOutcome outcome={outcome} />
    </View>
  );
}

function Import() {
  const backups = useBackup();
  const t = useStringsOf(backupStrings);
  const [opened, setOpened] = useState(/** @type {import('./ImportSheet').Opened | null} */ (null));
  /** @param {unknown} error */
  const explain = (error) =>
    error instanceof BackupRefused ? t.refused[error.reason] : isDiskFull(error) ? DISK_FULL.import : t.importFailed;
  const { start, outcome } = useTask(
    'open a backup',
    async (say) => {
      const file = await pickDocument();
      if (!file) return;
      say({ message: t.reading });
      const backup = await backups.open(file);
      setOpened({ backup, conflicts: await backups.findConflicts(backup) });
      say(null);
    },
    explain,
  );
  return (
    <View style={useStyles().task}>
      <Heading>{t.importTitle}</Heading>
      <Text color="muted">{t.importHelp}</Text>
      <Button label={t.import} icon="tray-arrow-down" kind="outlined" onPress={start} />
      <TaskOutcome outcome={outcome} />
      {opened && <ImportSheet {...opened} explain={explain} onClose={() => setOpened(null)} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  task: { gap: space.md, paddingTop: space.lg, paddingBottom: space.xl, ...ruled(colors) },
}));

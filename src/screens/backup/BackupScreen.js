import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { AlertText, Heading, Text } from '../../components/Text';
import { space, themedStyles } from '../../components/theme';
import { BackupRefused } from '../../utils/domain/backupFile';
import { isDiskFull } from '../../utils/domain/diskFull';
import { localDate } from '../../utils/domain/hijri';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useService, useStrings, useStringsOf } from '../../utils/hooks/services';
import { backupStrings } from '../../utils/i18n/backup';
import { DISK_FULL } from '../../utils/i18n/storage';
import { deleteDocumentCopies, pickDocument, saveDocument } from '../../utils/platform/documents';
import { createBackup } from '../../utils/services/backup';

/** @typedef {(say: (message: string) => void) => Promise<void>} Work */

export function BackupScreen() {
  const navigation = useAppNavigation();
  const backups = useService(createBackup);
  const shared = useStrings();
  const t = useStringsOf(backupStrings);

  /** @type {Work} */
  async function exportFile(say) {
    say(t.exporting);
    try {
      await saveDocument(await backups.make());
    } catch (error) {
      // Half a file would hold on to the last of the space.
      deleteDocumentCopies();
      throw error;
    }
    say(t.exported);
  }

  /** @type {Work} */
  async function importFile(say) {
    const file = await pickDocument();
    if (!file) return;
    say(t.importing);
    const backup = await backups.open(file);
    await backups.restore(backup);
    say(t.imported(shared.home.gregorian(localDate(new Date(backup.exportedAt)))));
  }

  return (
    <Screen title={shared.me.backup} onBack={navigation.goBack} scrolls>
      <Task
        title={t.exportTitle}
        help={t.exportHelp}
        button={{ label: t.export, icon: 'tray-arrow-up' }}
        run={exportFile}
        explain={(error) => (isDiskFull(error) ? DISK_FULL.export : t.exportFailed)}
      />
      <Task
        title={t.importTitle}
        help={t.importHelp}
        button={{ label: t.import, icon: 'tray-arrow-down', kind: 'outlined' }}
        run={importFile}
        explain={(error) =>
          error instanceof BackupRefused
            ? t.refused[error.reason]
            : isDiskFull(error)
              ? DISK_FULL.import
              : t.importFailed
        }
      />
    </Screen>
  );
}

/**
 * @param {{
 *   title: string, help: string, button: Omit<Parameters<typeof Button>[0], 'onPress'>,
 *   run: Work, explain: (error: unknown) => string,
 * }} props
 */
function Task({ title, help, button, run, explain }) {
  const styles = useStyles();
  const [outcome, setOutcome] = useState(/** @type {{ message: string, failed?: true } | null} */ (null));
  // The button is not disabled meanwhile, since it would lose the focus.
  const isBusy = useRef(false);
  function start() {
    if (isBusy.current) return;
    isBusy.current = true;
    setOutcome(null);
    run((message) => setOutcome({ message }))
      .catch((error) => setOutcome({ message: explain(error), failed: true }))
      .finally(() => (isBusy.current = false));
  }
  return (
    <View style={styles.task}>
      <Heading>{title}</Heading>
      <Text color="muted">{help}</Text>
      <Button {...button} onPress={start} />
      {outcome && <AlertText color={outcome.failed ? 'danger' : 'accent'}>{outcome.message}</AlertText>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  task: {
    gap: space.md,
    paddingTop: space.lg,
    paddingBottom: space.xl,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));

import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { space, themedStyles } from '../../components/theme';
import { BackupRefused } from '../../utils/domain/backupFile';
import { localDate } from '../../utils/domain/hijri';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useService, useStrings, useStringsOf } from '../../utils/hooks/services';
import { backupStrings } from '../../utils/i18n/backup';
import { pickDocument, saveDocument } from '../../utils/platform/documents';
import { createBackup } from '../../utils/services/backup';

export function BackupScreen() {
  const navigation = useAppNavigation();
  const backups = useService(createBackup);
  const shared = useStrings();
  const t = useStringsOf(backupStrings);

  async function importFile() {
    const file = await pickDocument();
    if (!file) return undefined;
    const backup = await backups.open(file);
    await backups.restore(backup);
    return t.imported(shared.home.gregorian(localDate(new Date(backup.exportedAt))));
  }

  return (
    <Screen title={shared.me.backup} onBack={navigation.goBack} scrolls>
      <Task
        title={t.exportTitle}
        help={t.exportHelp}
        button={{ label: t.export, icon: 'tray-arrow-up' }}
        run={() => backups.make().then(saveDocument)}
        explain={() => t.exportFailed}
      />
      <Task
        title={t.importTitle}
        help={t.importHelp}
        button={{ label: t.import, icon: 'tray-arrow-down', kind: 'outlined' }}
        run={importFile}
        explain={(error) => (error instanceof BackupRefused ? t.refused[error.reason] : t.importFailed)}
      />
    </Screen>
  );
}

/**
 * @param {{
 *   title: string, help: string, button: Omit<Parameters<typeof Button>[0], 'onPress'>,
 *   run: () => Promise<string | void>, explain: (error: unknown) => string,
 * }} props
 */
function Task({ title, help, button, run, explain }) {
  const styles = useStyles();
  const [state, setState] = useState(/** @type {{ isBusy?: true, message?: string | void, failed?: true }} */ ({}));
  function start() {
    setState({ isBusy: true });
    run().then(
      (message) => setState({ message }),
      (error) => setState({ message: explain(error), failed: true }),
    );
  }
  return (
    <View style={styles.task}>
      <Heading>{title}</Heading>
      <Text color="muted">{help}</Text>
      <Button {...button} disabled={state.isBusy} onPress={start} />
      {state.message ? (
        <Text role="alert" aria-live="polite" color={state.failed ? 'danger' : 'accent'}>
          {state.message}
        </Text>
      ) : null}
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

import { useState } from 'react';
import { View } from 'react-native';
import { RemoveDownloadsSheet } from '../../components/audio/RemoveDownloadsSheet';
import { layout, row, ruled, space, themedStyles } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { LiveText, Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { useDownloads, useObstacle } from '../../utils/downloads/hooks';
import { fractionOf, isPending, summarise } from '../../utils/downloads/rules';
import { downloadStrings } from '../../utils/downloads/strings';

/** @typedef {import('./groups').Group} Group */

/** @param {{ group: Group, collectionTitle?: string, isOpen: boolean, onToggle: () => void }} props */
export function GroupRow({ group: { title, downloads }, collectionTitle, isOpen, onToggle }) {
  const styles = useStyles();
  const t = useStringsOf(downloadStrings);
  const obstacle = useObstacle();
  const summary = summarise(downloads);
  const waiting = downloads.find(
    ({ state, problem }) => state === 'queued' && (obstacle || problem === 'space' || problem === 'connection'),
  );
  const fraction = downloads.reduce((sum, download) => sum + fractionOf(download), 0) / summary.count;
  return (
    <View style={styles.group}>
      <Touchable aria-expanded={isOpen} onPress={onToggle} style={styles.heading}>
        <View style={layout.fill}>
          <Text variant="title">{title}</Text>
          {collectionTitle && <Text variant="caption">{collectionTitle}</Text>}
          <View style={styles.facts}>
            {/* The size changes too often to be read out. */}
            <LiveText variant="caption">{t.summary(summary)}</LiveText>
            {summary.bytes > 0 && <Text variant="caption">{`(${t.size(summary.bytes)})`}</Text>}
          </View>
          {!isOpen && waiting && <Text variant="note">{t.status(waiting, obstacle)}</Text>}
          {!isOpen && summary.failed > 0 && (
            <Text variant="caption" color="danger">
              {t.failedCount(summary.failed)}
            </Text>
          )}
        </View>
        <View style={styles.chevron}>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" />
        </View>
      </Touchable>
      {summary.pending > 0 && <ProgressBar fraction={fraction} label={t.progress(title)} />}
    </View>
  );
}

/** @param {{ group: Group }} props */
export function GroupActions({ group: { title, downloads } }) {
  const styles = useStyles();
  const t = useStringsOf(downloadStrings);
  const { reportFailedSave } = useServices();
  const { enqueue, remove } = useDownloads();
  const [isAsking, setIsAsking] = useState(false);
  const failed = downloads.filter(({ state }) => state === 'failed').map(({ track }) => track);
  const pending = downloads.filter(isPending).map(({ id }) => id);
  /** @type {(icon: import('../../components/ui/Icon').IconName, label: string, onPress: () => void) => import('react').ReactNode} */
  const action = (icon, label, onPress) => (
    <Button kind="plain" icon={icon} label={label} aria-label={t.forGroup(label, title)} onPress={onPress} />
  );
  return (
    <View style={styles.actions}>
      {failed.length > 0 && action('refresh', t.retryAll, () => enqueue(failed))}
      {pending.length > 0 && action('close', t.cancelAll, () => remove(pending).catch(reportFailedSave))}
      {action('trash-can-outline', t.removeAll, () => setIsAsking(true))}
      {isAsking && <RemoveDownloadsSheet downloads={downloads} onClose={() => setIsAsking(false)} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { marginTop: space.sm, borderBottomWidth: 1, borderColor: colors.ornament },
  heading: { ...row, paddingVertical: space.sm },
  facts: { ...row, flexWrap: 'wrap', columnGap: space.sm },
  chevron: { padding: space.md },
  actions: { ...row, flexWrap: 'wrap', ...ruled(colors) },
}));

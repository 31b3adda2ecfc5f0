import { useState, useSyncExternalStore } from 'react';
import { useServices, useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { useDownload, useDownloads } from '../../utils/downloads/hooks';
import { fractionOf, isPending } from '../../utils/downloads/rules';
import { downloadStrings } from '../../utils/downloads/strings';
import { centered } from '../theme';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { RemoveDownloadsSheet } from './RemoveDownloadsSheet';

/** @typedef {import('../../utils/audio/rules/track').Track} Track */

/**
 * A track's download state, and the one thing to do in it: download, cancel, retry or delete.
 * @param {{ track: Track, doneIcon?: import('../ui/Icon').IconName }} props
 */
export function DownloadButton({ track, doneIcon = 'check-circle' }) {
  const t = useStringsOf(downloadStrings);
  const { reportFailedSave } = useServices();
  const { enqueue, remove } = useDownloads();
  const download = useDownload(track.id);
  const [isAsking, setIsAsking] = useState(false);
  const start = () => enqueue([track]);

  // One element in every state, so that the keyboard's focus stays on it.
  const [label, onPress, icon] = !download
    ? [t.download, start, <Icon key="icon" name="download-outline" color="muted" />]
    : download.state === 'failed'
      ? [t.retry, start, <Icon key="icon" name="refresh" color="danger" />]
      : download.state === 'done'
        ? [t.remove, () => setIsAsking(true), <Icon key="icon" name={doneIcon} />]
        : [t.cancel, () => remove([track.id]).catch(reportFailedSave), <Pending key="icon" download={download} />];
  return (
    <>
      <Touchable aria-label={label(track.title)} onPress={onPress} style={centered}>
        {icon}
      </Touchable>
      {isAsking && download && <RemoveDownloadsSheet downloads={[download]} onClose={() => setIsAsking(false)} />}
    </>
  );
}

/** @param {{ download: import('../../utils/downloads/rules').Download }} props */
const Pending = ({ download }) => (
  <ProgressRing fraction={fractionOf(download)} size={28} thickness={2.5}>
    <Icon name="close" size={16} color={download.state === 'queued' ? 'muted' : 'accent'} />
  </ProgressRing>
);

/**
 * Downloads a whole recording, after asking. Once that is under way or done, it leads to Downloads.
 * @param {{ tracks: Track[] }} props
 */
export function DownloadAllButton({ tracks }) {
  const t = useStringsOf(downloadStrings);
  const { cancel } = useStrings();
  const { subscribe, find, enqueue } = useDownloads();
  const [isAsking, setIsAsking] = useState(false);
  /** @param {(download: import('../../utils/downloads/rules').Download) => boolean} test */
  const count = (test) => tracks.flatMap(({ id }) => find(id) ?? []).filter(test).length;
  const done = useSyncExternalStore(subscribe, () => count(({ state }) => state === 'done'));
  const missing = tracks.length - done - useSyncExternalStore(subscribe, () => count(isPending));

  function start() {
    setIsAsking(false);
    enqueue(tracks);
  }
  const isDone = done === tracks.length;
  return (
    <>
      {missing > 0 ? (
        <Button kind="outlined" icon="download-outline" label={t.downloadAll} onPress={() => setIsAsking(true)} />
      ) : (
        <Button
          kind="outlined"
          icon={isDone ? 'check-circle' : 'progress-download'}
          label={isDone ? t.allDone : t.allProgress(done, tracks.length)}
          to="Downloads"
        />
      )}
      {isAsking && (
        <Sheet title={t.allQuestion} onClose={() => setIsAsking(false)}>
          <Text>{t.allWarning(missing, tracks[0].kind === 'recitation')}</Text>
          <Button label={t.allConfirm} onPress={start} />
          <Button kind="plain" label={cancel} onPress={() => setIsAsking(false)} />
        </Sheet>
      )}
    </>
  );
}

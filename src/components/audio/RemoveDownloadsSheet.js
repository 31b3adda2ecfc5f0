import { useStringsOf } from '../../utils/core/hooks/services';
import { useDownloads } from '../../utils/downloads/hooks';
import { summarise } from '../../utils/downloads/rules';
import { downloadStrings } from '../../utils/downloads/strings';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** @param {{ downloads: import('../../utils/downloads/rules').Download[], onClose: () => void }} props */
export function RemoveDownloadsSheet({ downloads, onClose }) {
  const t = useStringsOf(downloadStrings);
  const { remove } = useDownloads();
  const [{ track }] = downloads;
  return (
    <ConfirmSheet
      question={downloads.length > 1 ? t.removeAllQuestion(track.speaker) : t.removeQuestion(track.title)}
      warning={t.removeWarning(summarise(downloads).bytes)}
      confirm={t.removeConfirm}
      failure={t.removeFailed}
      onConfirm={() => remove(downloads.map(({ id }) => id))}
      onClose={onClose}
    />
  );
}

import { summarise } from '../utils/domain/download';
import { useService, useStringsOf } from '../utils/hooks/services';
import { downloadStrings } from '../utils/i18n/downloads';
import { createDownloads } from '../utils/services/downloads';
import { ConfirmSheet } from './ConfirmSheet';

/** @param {{ downloads: import('../utils/domain/download').Download[], onClose: () => void }} props */
export function RemoveDownloadsSheet({ downloads, onClose }) {
  const t = useStringsOf(downloadStrings);
  const { remove } = useService(createDownloads);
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

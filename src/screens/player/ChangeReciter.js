import { useState } from 'react';
import { IconButton } from '../../components/Button';
import { ReciterPicker } from '../../components/ReciterPicker';
import { readRecitation } from '../../utils/data/queues';
import { isDiskFull } from '../../utils/domain/diskFull';
import { useService, useServices, useStringsOf } from '../../utils/hooks/services';
import { playerStrings } from '../../utils/i18n/player';
import { DISK_FULL } from '../../utils/i18n/storage';
import { logError } from '../../utils/services/log';
import { createPlayer } from '../../utils/services/player';

/**
 * Goes on from the same ayah in another voice.
 * @param {{ playback: import('../../utils/services/nowPlaying').Playback, surah: number }} props
 */
export function ChangeReciter({ playback: { track, ayah, repeat }, surah }) {
  const { content, notice } = useServices();
  const t = useStringsOf(playerStrings);
  const player = useService(createPlayer);
  const [isChoosing, setChoosing] = useState(false);

  /** @param {{ id: string }} recording */
  async function choose({ id }) {
    setChoosing(false);
    try {
      const chosen = await content.read('catalog', (db) => readRecitation(db, id, surah));
      if (!chosen) throw new Error('The catalog lacks a recording that it listed');
      player.play(chosen.track, { queue: chosen.queue, ayah, repeat: repeat ?? undefined, keepsPause: true });
    } catch (error) {
      logError('change the reciter', error);
      notice.set({ message: isDiskFull(error) ? DISK_FULL.open : t.noCatalog });
    }
  }

  return (
    <>
      <IconButton icon="account-voice" label={t.changeReciter} onPress={() => setChoosing(true)} />
      {isChoosing && (
        <ReciterPicker
          surah={surah}
          chosenId={track.collectionId}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { ReciterPicker } from '../../components/audio/ReciterPicker';
import { IconButton } from '../../components/ui/Button';
import { createPlayer } from '../../utils/audio/player';
import { readRecitation } from '../../utils/audio/sql/queues';
import { playerStrings } from '../../utils/audio/strings/player';
import { useService, useServices, useStringsOf } from '../../utils/core/hooks/services';
import { logError } from '../../utils/core/log';
import { isDiskFull } from '../../utils/core/rules/diskFull';
import { DISK_FULL } from '../../utils/core/strings/diskFull';

/**
 * Goes on from the same ayah in another voice.
 * @param {{ playback: import('../../utils/audio/nowPlaying').Playback, surah: number }} props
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

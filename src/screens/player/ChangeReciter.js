import { useState } from 'react';
import { IconButton } from '../../components/Button';
import { ReciterPicker } from '../../components/ReciterPicker';
import { readRecitation } from '../../utils/data/queues';
import { useService, useServices, useStringsOf } from '../../utils/hooks/services';
import { playerStrings } from '../../utils/i18n/player';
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
    const chosen = await content.read('catalog', (db) => readRecitation(db, id, surah)).catch(() => null);
    if (chosen) player.play(chosen.track, { queue: chosen.queue, ayah, repeat: repeat ?? undefined });
    else notice.set({ message: t.noCatalog });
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

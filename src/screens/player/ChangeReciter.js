import { useState } from 'react';
import { ReciterPicker } from '../../components/audio/ReciterPicker';
import { IconButton } from '../../components/ui/Button';
import { useChangeReciter } from '../../utils/audio/hooks/ayah';
import { playerStrings } from '../../utils/audio/strings/player';
import { useStringsOf } from '../../utils/core/hooks/services';

/**
 * Goes on from the same ayah in another voice.
 * @param {{ playback: import('../../utils/audio/nowPlaying').Playback, surah: number }} props
 */
export function ChangeReciter({ playback: { track, ayah, drill, juz }, surah }) {
  const t = useStringsOf(playerStrings);
  const changeReciter = useChangeReciter();
  const [isChoosing, setChoosing] = useState(false);

  /** @param {{ id: string }} recording */
  function choose({ id }) {
    setChoosing(false);
    changeReciter(id, surah, { ayah, drill, juz: juz ? { number: juz.number } : undefined });
  }

  return (
    <>
      <IconButton icon="account-voice" label={t.changeReciter} onPress={() => setChoosing(true)} />
      {isChoosing && (
        <ReciterPicker
          surah={surah}
          forDrill={Boolean(drill)}
          chosenId={track.collectionId}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

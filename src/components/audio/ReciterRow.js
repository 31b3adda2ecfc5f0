import { useState } from 'react';
import { playerStrings } from '../../utils/audio/strings/player';
import { useStringsOf } from '../../utils/core/hooks/services';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ReciterPicker } from './ReciterPicker';

/**
 * Names who would recite a surah, and offers the others.
 * @param {{ surah: number, track?: import('../../utils/audio/rules/track').Track, forDrill?: boolean, onChoose: (id: string) => void }} props
 */
export function ReciterRow({ surah, track, forDrill, onChoose }) {
  const t = useStringsOf(playerStrings);
  const [isChoosing, setChoosing] = useState(false);

  /** @param {{ id: string }} recording */
  function choose({ id }) {
    setChoosing(false);
    onChoose(id);
  }

  return (
    <>
      <ListRow
        testID="reciter"
        title={track?.speaker ?? '\u00a0'}
        leading={<Icon name="account-voice" />}
        detail={t.changeReciter}
        trailing={<Icon name="chevron-left" color="muted" />}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <ReciterPicker
          forDrill={forDrill}
          surah={surah}
          chosenId={track?.collectionId}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { listRecordings } from '../utils/data/audioCatalog';
import { filterRecordings, putFirst } from '../utils/domain/audioFilter';
import { useOfflineRecordings } from '../utils/hooks/downloads';
import { useFavouriteReciters } from '../utils/hooks/listen';
import { useContent } from '../utils/hooks/queries';
import { useStringsOf } from '../utils/hooks/services';
import { listenStrings } from '../utils/i18n/listen';
import { playerStrings } from '../utils/i18n/player';
import { Button } from './Button';
import { FilterBox } from './FilterBox';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Loaded } from './Loaded';
import { Message } from './Message';
import { Sheet } from './Sheet';

/** @typedef {import('../utils/domain/track').Collection} Collection */
/** @typedef {{ chosenId?: string, onChoose: (recording: Collection) => void }} Choice */

/** A sheet draws every row that it is given, so it opens with a screenful. */
const FIRST_PAGE = 12;
const PAGE = 30;

/**
 * A sheet to choose among the recordings that have a surah. The caller closes it after a choice.
 * @param {Choice & { surah: number, onClose: () => void }} props
 */
export function ReciterPicker({ surah, onClose, ...choice }) {
  const t = useStringsOf(listenStrings);
  const recordings = useContent('catalog', listRecordings, surah);
  const favourites = useFavouriteReciters() ?? [];
  const playable = useOfflineRecordings(surah);
  const [filter, setFilter] = useState('');
  const { height } = useWindowDimensions();

  /** @param {Collection[]} all */
  function arrange(all) {
    const found = filterRecordings(all, filter);
    const byLiking = putFirst(found, ({ speakerId }) => favourites.includes(speakerId));
    const byReach = putFirst(byLiking, ({ id }) => Boolean(playable?.includes(id)));
    return putFirst(byReach, ({ id }) => id === choice.chosenId);
  }

  return (
    <Sheet title={t.chooseReciter} onClose={onClose}>
      <FilterBox label={t.reciterFilter} value={filter} onChange={setFilter} />
      {/* Full height, so that the field stays put while the list shrinks. */}
      <View style={{ minHeight: height }}>
        <Loaded inline query={recordings}>
          {(all) => <Choices key={filter} recordings={arrange(all)} playable={playable} {...choice} />}
        </Loaded>
      </View>
    </Sheet>
  );
}

/** @param {Choice & { recordings: Collection[], playable: string[] | null }} props Null means all. */
function Choices({ recordings, playable, chosenId, onChoose }) {
  const t = useStringsOf(listenStrings);
  const { offline } = useStringsOf(playerStrings);
  const [count, setCount] = useState(FIRST_PAGE);
  /** @param {Collection} recording */
  function detailOf(recording) {
    const title = recording.id === chosenId ? t.chosen(recording) : recording.title;
    return playable && !playable.includes(recording.id) ? `${title}، ${offline}` : title;
  }
  if (recordings.length === 0) return <Message inline icon="magnify" title={t.noMatch} help={t.noMatchHelp} />;
  return (
    <>
      {recordings.slice(0, count).map((recording) => (
        <ListRow
          key={recording.id}
          testID={recording.id}
          title={recording.speaker}
          detail={detailOf(recording)}
          trailing={recording.id === chosenId && <Icon name="check" />}
          onPress={() => onChoose(recording)}
        />
      ))}
      {count < recordings.length && (
        <Button kind="plain" label={t.moreReciters} onPress={() => setCount(count + PAGE)} />
      )}
    </>
  );
}

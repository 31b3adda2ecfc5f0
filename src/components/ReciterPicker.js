import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { listRecordings } from '../utils/data/audioCatalog';
import { filterByWords } from '../utils/domain/audioFilter';
import { useContent } from '../utils/hooks/queries';
import { useStringsOf } from '../utils/hooks/services';
import { listenStrings } from '../utils/i18n/listen';
import { FilterBox } from './FilterBox';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Loaded } from './Loaded';
import { Sheet } from './Sheet';

/**
 * A sheet to choose among the recordings that have a surah. The caller closes it after a choice.
 * @param {{
 *   surah: number, chosenId?: string, onClose: () => void,
 *   onChoose: (recording: import('../utils/domain/track').Collection) => void,
 * }} props
 */
export function ReciterPicker({ surah, chosenId, onChoose, onClose }) {
  const t = useStringsOf(listenStrings);
  const recordings = useContent('catalog', listRecordings, surah);
  const [filter, setFilter] = useState('');
  const { height } = useWindowDimensions();
  return (
    <Sheet title={t.chooseReciter} onClose={onClose}>
      <FilterBox label={t.reciterFilter} value={filter} onChange={setFilter} />
      <View style={{ minHeight: height / 2 }}>
        <Loaded inline query={recordings}>
          {(all) =>
            filterByWords(all, filter, ({ speaker, title }) => `${speaker} ${title}`).map((recording) => (
              <ListRow
                key={recording.id}
                testID={recording.id}
                title={recording.speaker}
                detail={recording.title}
                trailing={recording.id === chosenId && <Icon name="check" />}
                onPress={() => onChoose(recording)}
              />
            ))
          }
        </Loaded>
      </View>
    </Sheet>
  );
}

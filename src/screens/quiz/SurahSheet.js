import { useDeferredValue, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FilterBox } from '../../components/ui/FilterBox';
import { ListRow } from '../../components/ui/ListRow';
import { Message } from '../../components/ui/Message';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { quizStrings } from '../../utils/quiz/strings';
import { filterSurahs } from '../../utils/quran/rules/surahFilter';
import { quranStrings } from '../../utils/quran/strings';

const SCREENFUL = 14;

/** @param {{ onChoose: (surah: number) => void, onClose: () => void }} props */
export function SurahSheet({ onChoose, onClose }) {
  const shared = useStringsOf(quranStrings);
  const t = useStringsOf(quizStrings);
  const { height } = useWindowDimensions();
  const [filter, setFilter] = useState('');
  // A sheet draws every row that it is given, so those below the screen follow later.
  const surahs = filterSurahs(filter).slice(0, useDeferredValue(Infinity, SCREENFUL));
  /** @param {number} surah */
  function choose(surah) {
    onChoose(surah);
    onClose();
  }
  return (
    <Sheet title={t.chooseSurah} onClose={onClose}>
      <FilterBox
        label={shared.index.filter}
        value={filter}
        onChange={setFilter}
        onSubmitEditing={() => surahs[0] && choose(surahs[0].number)}
      />
      {/* A sheet that shrank with its matches would move the box under the typing finger. */}
      <View style={{ minHeight: height }}>
        {surahs.map((surah) => (
          <ListRow
            key={surah.number}
            title={`${shared.number(surah.number)}  ${surah.name}`}
            trailing={<Text variant="caption">{shared.surahFacts(surah)}</Text>}
            onPress={() => choose(surah.number)}
          />
        ))}
        {surahs.length === 0 && (
          <Message inline icon="magnify" title={shared.index.noMatch} help={shared.index.noMatchHelp} />
        )}
      </View>
    </Sheet>
  );
}

import { useState } from 'react';
import { View } from 'react-native';
import { row } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { NumberStar } from '../../components/ui/Star';
import { Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { quizStrings } from '../../utils/quiz/strings';
import { usePlainText, useSurahText } from '../../utils/quran/hooks';
import { getSurah } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';
import { SurahSheet } from './SurahSheet';

/** @param {{ surah: number, onChoose: (surah: number) => void }} props */
export function SurahRow({ surah, onChoose }) {
  const shared = useStringsOf(quranStrings);
  const t = useStringsOf(quizStrings);
  const [isChoosing, setChoosing] = useState(false);
  // The text loads while the form is filled in, so that "start" need not wait for it.
  usePlainText(Boolean(useSurahText(surah).ayahs));
  return (
    <>
      <ListRow
        testID="quiz-surah"
        aria-label={t.changeNamed(shared.surahTitle(surah))}
        variant="title"
        title={shared.surahTitle(surah)}
        detail={shared.surahFacts(getSurah(surah))}
        leading={<NumberStar number={surah} />}
        trailing={
          <View style={row}>
            <Text variant="label" color="accent">
              {t.changeSurah}
            </Text>
            <Icon name="chevron-down" />
          </View>
        }
        onPress={() => setChoosing(true)}
      />
      {isChoosing && <SurahSheet onChoose={onChoose} onClose={() => setChoosing(false)} />}
    </>
  );
}

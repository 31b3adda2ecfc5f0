import { StyleSheet, View } from 'react-native';
import { useColors } from '../../components/theme';
import { Words } from '../../utils/platform/words';
import { runsOf } from '../../utils/quran/rules/page';
import { fitLine } from '../../utils/quran/rules/pageFit';
import { BASMALA } from '../../utils/quran/rules/quran';
import { AyahRun } from './AyahRun';
import { SurahBand } from './SurahBand';

/**
 * Each word is a view of its own, so no line can wrap, and its gaps take up whatever a device measures differently.
 * @param {{ line: import('../../utils/quran/rules/page').Line, em: number, measure: number }} props
 */
export function PageLine({ line, em, measure }) {
  const { accent } = useColors();
  if (line.kind === 'heading') return <SurahBand surah={line.surah} em={em} measure={measure} />;
  if (line.kind !== 'text')
    return <Words words={[{ text: BASMALA }]} type={{ fontFamily: 'Hafs', fontSize: em, color: accent }} />;
  const { scaleX, scaleY, length, gap } = fitLine(line, measure);
  const runs = runsOf(line);
  return (
    <View style={[styles.words, { width: length * em, transform: [{ scaleX }, { scaleY }] }]}>
      {runs.map((words, at) => (
        <AyahRun
          key={at}
          words={words}
          em={em}
          gap={gap}
          before={at > 0 ? gap / 2 : 0}
          after={at < runs.length - 1 ? gap / 2 : 0}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ words: { flexDirection: 'row', justifyContent: 'space-between', height: '100%' } });

import { StyleSheet } from 'react-native';
import { row, space } from '../../components/theme';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useStringsOf } from '../../utils/core/hooks/services';
import { quizStrings } from '../../utils/quiz/strings';
import { useOpenReader } from '../../utils/quran/hooks';
import { quranStrings } from '../../utils/quran/strings';

/**
 * A mistake's reference, which opens it in the Reader.
 * @param {{ at: import('../../utils/quran/rules/quran').AyahRef, title?: string }} props
 */
export function ReaderLink({ at, title }) {
  const openReader = useOpenReader();
  const reference = useStringsOf(quranStrings).reference(at);
  const t = useStringsOf(quizStrings);
  return (
    <Touchable
      aria-label={`${title ?? reference}: ${t.openInReader}`}
      onPress={() => openReader(at, { visit: true })}
      style={styles.link}
    >
      <Text variant="overline">{title ?? reference}</Text>
      <Text variant="emphasis">{t.openInReader}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { ...row, flexWrap: 'wrap', alignContent: 'center', justifyContent: 'space-between', columnGap: space.md },
});

import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { row, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useOpenReader } from '../../utils/hooks/routes';
import { useStrings, useStringsOf } from '../../utils/hooks/services';
import { quizStrings } from '../../utils/i18n/quiz';

/**
 * A mistake's reference, which opens it in the Reader.
 * @param {{ at: import('../../utils/domain/quran').AyahRef, title?: string }} props
 */
export function ReaderLink({ at, title }) {
  const openReader = useOpenReader();
  const reference = useStrings().reference(at);
  const t = useStringsOf(quizStrings);
  return (
    <Touchable
      aria-label={`${title ?? reference}: ${t.openInReader}`}
      onPress={() => openReader(at, { visit: true })}
      style={styles.link}
    >
      <Text variant="label" color="gold">
        {title ?? reference}
      </Text>
      <Text variant="strong" color="accent">
        {t.openInReader}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { ...row, flexWrap: 'wrap', alignContent: 'center', justifyContent: 'space-between', columnGap: space.md },
});

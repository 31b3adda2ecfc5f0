import { View } from 'react-native';
import { column, row, space, themedStyles } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useFootInset } from '../../utils/audio/hooks/useFootInset';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { quranStrings } from '../../utils/quran/strings';

/**
 * Says that this is a visit, and offers to make it the reading place.
 * @param {{ keepFocus: () => void }} props
 */
export function VisitBar({ keepFocus }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { notice } = useServices();
  const t = useStringsOf(quranStrings);
  const bottom = useFootInset();

  function continueHere() {
    keepFocus();
    navigation.setParams({ visit: undefined });
    notice.set({ message: t.reader.placeMoved });
  }

  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View style={styles.content}>
        <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.message}>
          {t.reader.visiting}
        </Text>
        <Button kind="plain" label={t.reader.continueHere} onPress={continueHere} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.line },
  content: { ...column, ...row, paddingStart: space.lg, paddingEnd: space.sm },
  message: { flex: 1 },
}));

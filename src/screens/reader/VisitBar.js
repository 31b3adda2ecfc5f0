import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { column, row, space, themedStyles } from '../../components/theme';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useServices, useStrings } from '../../utils/hooks/services';
import { useFootInset } from '../../utils/hooks/useFootInset';

/**
 * Says that this is a visit, and offers to make it the reading place.
 * @param {{ keepFocus: () => void }} props
 */
export function VisitBar({ keepFocus }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { notice } = useServices();
  const t = useStrings();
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

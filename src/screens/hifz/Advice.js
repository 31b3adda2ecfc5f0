import { View } from 'react-native';
import { useSettingState } from '../../components/settings/useSettingState';
import { filled, space, themedStyles } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { LiveText } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { hifzStrings } from '../../utils/hifz/strings';

/** Says what the daily limit has no room for. @param {{ plan: import('../../utils/hifz/rules/plan').Plan }} props */
export function Advice({ plan: { neededLimit, waiting, isPortionHeld } }) {
  const styles = useStyles();
  const t = useStringsOf(hifzStrings);
  const [settings, setSettings] = useSettingState('hifz');
  const isTooLow = neededLimit > settings.dailyLimit;
  const sentences = [
    isTooLow ? t.limitTooLow(neededLimit, settings.longestGap) : waiting > 0 && t.backlog(waiting),
    isPortionHeld && t.portionHeld,
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return (
    <View testID="hifz-advice" style={styles.advice}>
      <LiveText>{sentences.join(' ')}</LiveText>
      {isTooLow && (
        <Button
          kind="outlined"
          label={t.raiseLimit(neededLimit)}
          onPress={() => setSettings({ ...settings, dailyLimit: neededLimit })}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({ advice: { ...filled(colors.tint), gap: space.sm, padding: space.md } }));

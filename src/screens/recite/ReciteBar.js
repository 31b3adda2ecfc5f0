import { useFocusEffect } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { centered, column, filled, RADIUS, ruledAbove, space, themedStyles } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useFootInset } from '../../utils/audio/hooks/useFootInset';
import { useStringsOf } from '../../utils/core/hooks/services';
import { GRADES } from '../../utils/hifz/rules/record';
import { watchKeys } from '../../utils/platform/access';
import { reciteStrings } from '../../utils/recite/strings';

/** @typedef {import('./useStages').Stages} Stages */

const KEY_HEIGHT = 50;
/** This bar and the title bar, at the usual text size. */
export const BARS_HEIGHT = KEY_HEIGHT + 2 * space.xs + 1 + 69;
/** Six labels fit a 320-point screen up to this scale. */
const LARGEST_LABEL_SCALE = 1.3;

const GRADE_ICONS = /** @type {const} */ ({
  again: 'circle-outline',
  hard: 'circle-slice-3',
  good: 'circle-slice-6',
  easy: 'circle-slice-8',
});

/**
 * One row at every stage, so the page keeps its size. No step changes the stage, or a tap too many would rate the page.
 * @param {{
 *   stages: Stages, gradeToday: number | null, nextPage: number | null, onNext: () => void, onListen: () => void,
 * }} props
 */
export function ReciteBar({ stages, gradeToday, nextPage, onNext, onListen }) {
  const styles = useStyles();
  const t = useStringsOf(reciteStrings);
  const { stage } = stages;
  const listen = <Key icon="headphones" names={t.buttons.listen} onPress={onListen} />;
  return (
    <View testID="recite-bar" style={[styles.bar, { paddingBottom: useFootInset() }]}>
      <View style={styles.keys}>
        {stage === 'study' && (
          <>
            {listen}
            <Key isMain icon="eye-off-outline" names={t.buttons.hide} onPress={stages.start} />
            <Key icon="check-decagram-outline" names={t.buttons.learned} onPress={stages.learn} />
          </>
        )}
        {stage === 'recite' && <RevealKeys stages={stages} />}
        {stage === 'rate' && (
          <>
            <Key icon="undo-variant" names={t.buttons.back} onPress={stages.resume} />
            {
              /** @type {(keyof typeof GRADES)[]} */ (Object.keys(GRADES)).map((name) => (
                <Key
                  key={name}
                  isTinted
                  isMain={GRADES[name] === gradeToday}
                  icon={GRADE_ICONS[name]}
                  names={[t.grades[name]]}
                  onPress={() => stages.rate(GRADES[name])}
                />
              ))
            }
          </>
        )}
        {stage === 'done' && (
          <>
            <Key icon="undo-variant" names={t.buttons.back} onPress={stages.undo} />
            {listen}
            <Key icon="eye-off-outline" names={t.buttons.again} onPress={stages.start} />
            <Key
              isMain
              isWide
              icon={nextPage ? 'arrow-left' : 'format-list-checks'}
              names={nextPage ? [t.next(nextPage)] : t.buttons.leave}
              onPress={onNext}
            />
          </>
        )}
      </View>
    </View>
  );
}

/** @param {{ stages: Stages }} props */
function RevealKeys({ stages: { recital, hasFirstWords, toggleFirstWords, finish } }) {
  const t = useStringsOf(reciteStrings).buttons;
  const { word, ayah, back, slip } = recital;
  const hasBegun = useSyncExternalStore(recital.subscribe, () => recital.get().last !== undefined);
  const isOver = useSyncExternalStore(recital.subscribe, () => !recital.next());
  // An Arabic layout has ء where X is.
  useFocusEffect(() => watchKeys({ ArrowLeft: word, ArrowDown: ayah, ArrowRight: back, x: slip, X: slip, ء: slip }));
  return (
    <>
      <Key repeats icon="undo-variant" names={t.back} disabled={!hasBegun} onPress={back} />
      <Key
        role="switch"
        aria-checked={hasFirstWords}
        isTinted={hasFirstWords}
        icon={hasFirstWords ? 'lightbulb-on' : 'lightbulb-outline'}
        names={t.firstWords}
        onPress={toggleFirstWords}
      />
      <Key repeats isTinted icon="chevron-double-left" names={t.ayah} disabled={isOver} onPress={ayah} />
      <Key repeats isMain isWide icon="chevron-left" names={t.word} disabled={isOver} onPress={word} />
      <Key icon="close-box-outline" color="danger" names={t.slip} disabled={!hasBegun} onPress={slip} />
      <Key isMain={isOver} icon="check" names={t.finish} onPress={finish} />
    </>
  );
}

/**
 * @param {Omit<Parameters<typeof Touchable>[0], 'style' | 'children'> & {
 *   icon: import('../../components/ui/Icon').IconName, names: string[], color?: 'accent' | 'danger',
 *   isMain?: boolean, isTinted?: boolean, isWide?: boolean,
 * }} props
 */
function Key({ icon, names: [label, name], color = 'accent', isMain, isTinted, isWide, ...props }) {
  const styles = useStyles();
  const ink = isMain ? 'onAccent' : color;
  return (
    <Touchable
      aria-label={name ?? label}
      {...props}
      style={[styles.key, isWide && styles.wide, isTinted && styles.tinted, isMain && styles.main]}
    >
      <Icon name={icon} color={ink} size={22} />
      <Text variant="label" color={ink} center numberOfLines={1} maxFontSizeMultiplier={LARGEST_LABEL_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: ruledAbove(colors),
  keys: { ...column, flexDirection: 'row', gap: space.xs, padding: space.xs },
  key: { ...centered, flex: 1, minHeight: KEY_HEIGHT, paddingTop: 3, borderRadius: RADIUS },
  wide: { flex: 2 },
  tinted: filled(colors.tint),
  main: filled(colors.accent),
}));

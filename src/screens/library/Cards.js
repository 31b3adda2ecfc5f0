import { useEffect, useEffectEvent, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Prose } from '../../components/quran/Prose';
import { card, centered, column, layout, row, ruledAbove, space, themedStyles } from '../../components/theme';
import { EARLIER, IconButton, LATER } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Message } from '../../components/ui/Message';
import { ProgressRing } from '../../components/ui/ProgressRing';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useLive } from '../../utils/core/hooks/useSpoken';
import { DOUBLE_TAP } from '../../utils/core/rules/doubleTap';
import { takeTap } from '../../utils/core/taps';
import { useAdhkar } from '../../utils/library/hooks/adhkar';
import { firstUnsaid, isSaid, nextUnsaid } from '../../utils/library/rules/dhikrSteps';
import { libraryStrings } from '../../utils/library/strings';
import { scrollerProps } from '../../utils/platform/access';
import { Grading, Notes, StepText } from './Dhikr';

/**
 * A chapter one step at a time. The whole card counts, and one more card ends the chapter.
 * @param {import('./Session').Chapter} props
 */
export function Cards({ items, steps: stepsOfItems, counts }) {
  const styles = useStyles();
  const adhkar = useAdhkar();
  const t = useStringsOf(libraryStrings);
  const steps = stepsOfItems.flatMap((own, rank) =>
    own.map((step, at) => ({ ...step, rank, part: own.length > 1 ? at + 1 : 0, isLast: at === own.length - 1 })),
  );
  const [index, setIndex] = useState(() => firstUnsaid(steps, counts));
  const [lastCounted, setLastCounted] = useState(/** @type {number | null} */ (null));
  const [isCounting, setCounting] = useState(false);
  const [showsSource, setShowsSource] = useState(false);
  const step = steps.at(index);
  const item = step && items[step.rank];
  const count = step ? Math.min(counts[step.id] ?? 0, step.repeat ?? 0) : 0;
  const isDone = Boolean(step && isSaid(step, counts));

  /** @param {number} to */
  function show(to) {
    setIndex(to);
    setCounting(false);
    setShowsSource(false);
  }

  // After a reset, or when the counts' time is over, the chapter starts again.
  const hasCounts = steps.some(({ id }) => id in counts);
  const [hadCounts, setHadCounts] = useState(hasCounts);
  if (hasCounts !== hadCounts) {
    setHadCounts(hasCounts);
    if (!hasCounts) show(0);
  }

  const moveOn = () => show(nextUnsaid(steps, counts, index + 1));

  // A finished card stays for a moment, so that a tap too many falls on it and not on a dhikr that is still unread.
  const onFinished = useEffectEvent(moveOn);
  useEffect(() => {
    if (!isCounting || !isDone) return undefined;
    const timer = setTimeout(() => onFinished(), DOUBLE_TAP.ms);
    return () => clearTimeout(timer);
  }, [isCounting, isDone]);

  function tap() {
    if (!item || !step.repeat) return moveOn();
    adhkar.tap({ id: step.id, chapterId: item.trail[item.trail.length - 1].id, target: step.repeat });
    setLastCounted(index);
    setCounting(true);
  }

  // The tap to take back may be the one that brought this card.
  const undoAt = count > 0 ? index : lastCounted !== null && counts[steps[lastCounted].id] > 0 ? lastCounted : null;
  function undo() {
    if (undoAt === null) return;
    adhkar.undo(steps[undoAt].id);
    show(undoAt);
  }

  const place = step && t.session.place(step.rank + 1, items.length);
  const progress = step?.repeat ? t.session.counter(count, step.repeat) : t.next;
  const label = place ? t.named(progress, place) : t.session.end;
  const live = useLive(label);
  const skipped = steps.findIndex((one) => one.repeat && !isSaid(one, counts));
  return (
    <View style={styles.frame}>
      <View style={styles.card}>
        {!item ? (
          <Message
            icon={skipped >= 0 ? 'flag-outline' : 'check'}
            title={t.session.end}
            help={skipped >= 0 ? t.session.someLeft : t.session.allDone}
            action={skipped >= 0 ? { label: t.session.toSkipped, onPress: () => show(skipped) } : undefined}
          />
        ) : (
          <Face key={step.id} step={step} remark={step.isLast && !showsSource ? item.remark : null} onTap={tap}>
            {step.part ? t.session.step(place, step.part) : place}
          </Face>
        )}
        {item && showsSource && (
          <ScrollView {...scrollerProps} style={styles.source} contentContainerStyle={styles.notes}>
            <Notes item={item} name={t.session.name(step.rank + 1)} isOpen />
          </ScrollView>
        )}
        <View style={styles.controls}>
          <IconButton {...EARLIER} label={t.previous} disabled={index === 0} onPress={() => show(index - 1)} />
          <IconButton
            repeats
            icon="undo"
            color="muted"
            label={t.session.undo}
            disabled={undoAt === null}
            onPress={undo}
          />
          <Touchable
            repeats={Boolean(step?.repeat)}
            testID={step && `count-${step.id}`}
            aria-label={label}
            {...live}
            disabled={!step}
            onPress={tap}
            style={styles.counter}
          >
            <ProgressRing fraction={count / (step?.repeat || 1)} size={76}>
              {count > 0 && !isDone ? (
                <Text variant="display" center maxFontSizeMultiplier={1}>
                  {t.number(count)}
                </Text>
              ) : (
                <Icon name={isDone ? 'check' : step?.repeat ? 'gesture-tap' : 'arrow-left'} size={32} />
              )}
            </ProgressRing>
          </Touchable>
          <IconButton
            icon={showsSource ? 'information' : 'information-outline'}
            color="muted"
            label={t.session.details}
            aria-expanded={showsSource}
            disabled={!step}
            onPress={() => setShowsSource(!showsSource)}
          />
          <IconButton {...LATER} label={t.next} disabled={!step} onPress={() => show(index + 1)} />
        </View>
      </View>
    </View>
  );
}

/**
 * @param {import('react').PropsWithChildren<{
 *   step: import('../../utils/library/rules/dhikrSteps').Step, remark?: string | null, onTap: () => void,
 * }>} props The children name its place in the chapter.
 */
function Face({ step, remark, onTap, children }) {
  const styles = useStyles();
  const t = useStringsOf(libraryStrings);
  return (
    <ScrollView {...scrollerProps} style={layout.fill} contentContainerStyle={styles.page}>
      {/* For a finger alone. A screen reader and the keyboard meet the text, and then the counter below. */}
      <Pressable
        testID="dhikr-card"
        accessible={false}
        tabIndex={-1}
        onPress={(event) => takeTap(event, Boolean(step.repeat)) && onTap()}
        style={styles.face}
      >
        <View style={styles.head}>
          <Text variant="caption">{children}</Text>
          {step.repeat ? <Text variant="overline">{t.session.times(step.repeat)}</Text> : null}
        </View>
        <View testID={step.id} style={styles.words}>
          <StepText text={step.text} marks={step.marks} isLarge />
          {step.grading ? <Grading grading={step.grading} /> : null}
          {remark ? (
            <Prose small center color="gold">
              {remark}
            </Prose>
          ) : null}
        </View>
      </Pressable>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { ...column, flex: 1, padding: space.md },
  card: { flex: 1, ...card(colors, colors.ornament) },
  page: { flexGrow: 1 },
  face: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
  head: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  // A tap on a quoted ayah counts like any other, instead of opening it.
  words: { flexGrow: 1, justifyContent: 'center', gap: space.sm, pointerEvents: 'none' },
  source: { flexGrow: 0, maxHeight: '50%', ...ruledAbove(colors) },
  notes: { paddingHorizontal: space.lg, paddingTop: space.sm },
  controls: { ...row, ...ruledAbove(colors) },
  counter: { ...centered, flex: 1, paddingVertical: space.sm },
}));

import { useState } from 'react';
import { View } from 'react-native';
import { Prose } from '../../components/quran/Prose';
import { row, ruled, space, TARGET, themedStyles } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useStringsOf } from '../../utils/core/hooks/services';
import { paragraphsOf } from '../../utils/library/rules/markedText';
import { libraryStrings } from '../../utils/library/strings';
import { Counter } from './Counter';
import { ItemActions } from './ItemActions';
import { PlayButton } from './PlayButton';

/** @typedef {import('../../utils/library/sql/texts').Item} Item */
/** @typedef {import('../../utils/library/rules/dhikrSteps').Step} Step */

const ACTIONS_HEIGHT = 56;
const COUNTER_HEIGHT = 80;
const PLAY_WIDTH = 104;

/**
 * A dhikr's steps, each with its counter.
 * @type {(item: Item, steps: Step[], counts: Record<string, number>, name?: string) => import('./Blocks').Block[]}
 */
export const blocksOfSteps = (item, steps, counts, name) =>
  steps.map((step, index) => ({
    length: step.text.length,
    extra: space.lg + (step.repeat ? COUNTER_HEIGHT : 0),
    content: (
      <CountedStep
        {...{ item, step, name }}
        rank={steps.length > 1 ? index + 1 : undefined}
        count={counts[step.id] ?? 0}
      />
    ),
  }));

/**
 * A dhikr in its chapter: its steps, and then its notes.
 * @type {(item: Item, steps: Step[], counts: Record<string, number>, name: string) => import('./Blocks').Block[]}
 */
export const blocksOfDhikr = (item, steps, counts, name) => [
  ...blocksOfSteps(item, steps, counts, name),
  { length: item.remark?.length ?? 0, extra: ACTIONS_HEIGHT, content: <Notes item={item} name={name} /> },
];

/** @param {{ item: Item, step: Step, rank?: number, name?: string, count: number }} props */
function CountedStep({ item: { trail }, step, rank, name, count }) {
  const t = useStringsOf(libraryStrings);
  const { id, repeat, grading } = step;
  const chapterId = trail[trail.length - 1].id;
  return (
    // An item's own page gives this test id to its title.
    <View testID={name && id} style={useStyles().dhikr}>
      <StepText text={step.text} marks={step.marks} />
      {repeat ? (
        <Counter {...{ id, chapterId, count }} name={rank ? t.session.step(name, rank) : name} target={repeat} />
      ) : null}
      {grading ? <Grading grading={grading} /> : null}
    </View>
  );
}

/**
 * Apart from the counter, so that a tap does not lay the text out again.
 * @param {Pick<Step, 'text' | 'marks'> & { isLarge?: boolean }} props Large text takes no taps, so it offers no comparison.
 */
export const StepText = ({ text, marks, isLarge }) =>
  paragraphsOf(text, isLarge ? marks.filter(({ kind }) => kind !== 'differs') : marks).map((paragraph, index) => (
    <Prose key={index} selectable={!isLarge} large={isLarge} center={isLarge} marks={paragraph.marks}>
      {paragraph.text}
    </Prose>
  ));

/** @param {{ grading: string }} props */
export const Grading = ({ grading }) => <Text variant="overline">{useStringsOf(libraryStrings).grading(grading)}</Text>;

/** @param {{ item: Item, name: string, isOpen?: boolean }} props With `isOpen`, the source is shown at once. */
export function Notes({ item, name, isOpen = false }) {
  const styles = useStyles();
  const t = useStringsOf(libraryStrings);
  const [isSourceShown, setSourceShown] = useState(isOpen);
  return (
    <View role="group" aria-label={name} style={styles.notes}>
      {item.remark ? (
        <Prose small color="gold" style={styles.remark}>
          {item.remark}
        </Prose>
      ) : null}
      {item.grading ? <Grading grading={item.grading} /> : null}
      <View style={styles.actions}>
        <ItemActions item={item} name={name} />
        <Touchable
          aria-label={t.named(t.source, name)}
          aria-expanded={isSourceShown}
          onPress={() => setSourceShown(!isSourceShown)}
          style={styles.source}
        >
          <Text variant="emphasis">{t.source}</Text>
          <Icon name={isSourceShown ? 'chevron-up' : 'chevron-down'} size={20} />
        </Touchable>
        {item.track && <PlayButton track={item.track} name={name} style={styles.audio} />}
      </View>
      {isSourceShown && (
        <Prose small color="muted">
          {item.source ?? t.origin(item)}
        </Prose>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dhikr: { paddingTop: space.lg },
  notes: { paddingBottom: space.sm, ...ruled(colors) },
  remark: { marginBottom: space.xs },
  actions: { ...row, flexWrap: 'wrap', minHeight: TARGET, marginStart: -space.md },
  source: { ...row, paddingHorizontal: space.sm },
  audio: { flexShrink: 1, minWidth: PLAY_WIDTH, marginStart: 'auto' },
}));

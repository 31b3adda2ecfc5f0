import { memo, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Prose } from '../../components/Prose';
import { Text } from '../../components/Text';
import { row, space, TARGET, themedStyles } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useStringsOf } from '../../utils/hooks/services';
import { libraryStrings } from '../../utils/i18n/library';
import { Counter } from './Counter';
import { ItemActions } from './ItemActions';
import { ItemAudio } from './ItemAudio';

/** @typedef {import('../../utils/data/library').Item} Item */

const ACTIONS_HEIGHT = 56;
const COUNTER_HEIGHT = 80;
const PLAY_WIDTH = 104;

/**
 * A dhikr with its counter, and then its notes, which the first screenful may do without.
 * @type {(item: Item, name: string, count: number) => import('./Blocks').Block[]}
 */
export const blocksOfDhikr = (item, name, count) => [
  {
    length: item.body.length,
    extra: space.lg + (item.repeat ? COUNTER_HEIGHT : 0),
    content: <Dhikr item={item} name={name} count={count} />,
  },
  { length: item.remark?.length ?? 0, extra: ACTIONS_HEIGHT, content: <Notes item={item} name={name} /> },
];

const Dhikr = memo(
  /** @param {{ item: Item, name: string, count: number }} props */
  function Dhikr({ item, name, count }) {
    return (
      <View testID={item.id} style={useStyles().dhikr}>
        <Prose selectable>{item.body}</Prose>
        {item.repeat ? <Counter item={item} name={name} count={count} target={item.repeat} /> : null}
      </View>
    );
  },
);

const Notes = memo(
  /** @param {{ item: Item, name: string }} props */
  function Notes({ item, name }) {
    const styles = useStyles();
    const t = useStringsOf(libraryStrings);
    const [isSourceShown, setSourceShown] = useState(false);
    // The text and its counter are painted first. The row keeps its room meanwhile.
    const hasButtons = useDeferredValue(true, false);
    return (
      <View role="group" aria-label={name} style={styles.notes}>
        {item.remark ? (
          <Prose small color="gold" style={styles.remark}>
            {item.remark}
          </Prose>
        ) : null}
        <View style={styles.actions}>
          {hasButtons && (
            <>
              <ItemActions item={item} name={name} />
              <Touchable
                aria-label={t.named(t.source, name)}
                aria-expanded={isSourceShown}
                onPress={() => setSourceShown(!isSourceShown)}
                style={styles.source}
              >
                <Text variant="strong" color="accent">
                  {t.source}
                </Text>
                <Icon name={isSourceShown ? 'chevron-up' : 'chevron-down'} size={20} />
              </Touchable>
              <ItemAudio item={item} name={name} style={styles.audio} />
            </>
          )}
        </View>
        {isSourceShown && (
          <Prose small color="muted">
            {item.source ?? t.origin(item)}
          </Prose>
        )}
      </View>
    );
  },
);

const useStyles = themedStyles((colors) => ({
  dhikr: { paddingTop: space.lg },
  notes: { paddingBottom: space.sm, borderBottomWidth: 1, borderColor: colors.line },
  remark: { marginBottom: space.xs },
  actions: { ...row, flexWrap: 'wrap', minHeight: TARGET, marginStart: -space.md },
  source: { ...row, paddingHorizontal: space.sm },
  audio: { flexShrink: 1, minWidth: PLAY_WIDTH, marginStart: 'auto' },
}));

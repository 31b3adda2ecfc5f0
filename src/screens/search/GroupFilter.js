import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { centered, column, row, ruled, space, TARGET, themedStyles } from '../../components/theme';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { listProps } from '../../utils/platform/shell';
import { searchStrings } from '../../utils/search/strings/search';

/**
 * The group that is shown alone. The choice ends with its query, so that it hides nothing of the next.
 * @param {unknown} query
 * @returns {[string | null, (type: string | null) => void]}
 */
export function useChosenGroup(query) {
  const [choice, setChoice] = useState({ query, type: /** @type {string | null} */ (null) });
  return [choice.query === query ? choice.type : null, (type) => setChoice({ query, type })];
}

/**
 * Each group with its total, to show one alone.
 * @param {{
 *   groups: { type: string, total: number }[], chosen: string | null, isFinal: boolean,
 *   onChoose: (type: string | null) => void,
 *   onDrawn: (type: string | null, option: import('react-native').ViewInstance | null) => void,
 * }} props
 */
export function GroupFilter({ groups, chosen, isFinal, onChoose, onDrawn }) {
  const styles = useStyles();
  const { number } = useStrings();
  const t = useStringsOf(searchStrings);
  const sum = groups.reduce((count, { total }) => count + total, 0);
  const options = groups.map(({ type, total }) => ({ type, name: t.groups[type], total }));
  const all = groups.length === 0 || (groups.length === 1 && isFinal) ? [] : [{ type: null, name: t.all, total: sum }];
  return (
    <View style={[styles.bar, groups.length === 0 && styles.empty]}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} {...listProps}>
        <View role="radiogroup" aria-label={t.filter} style={styles.options}>
          {[...all, ...options].map(({ type, name, total }) => (
            <Touchable
              key={type ?? 'all'}
              {...{
                ref: (/** @type {import('react-native').ViewInstance | null} */ option) => void onDrawn(type, option),
              }}
              role="radio"
              aria-checked={type === chosen}
              aria-label={t.filterLabel(name, total)}
              onPress={() => onChoose(type)}
              style={[styles.option, type === chosen && styles.chosen]}
            >
              <Text variant={type === chosen ? 'strong' : 'body'} color={type === chosen ? 'accent' : 'ink'}>
                {name}
              </Text>
              <Text variant="caption">{number(total)}</Text>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { ...column, ...ruled(colors) },
  // It keeps its room, so that the go-to rows under it do not move when a group arrives.
  empty: { borderColor: 'transparent' },
  options: { ...row, minHeight: TARGET, paddingHorizontal: space.xs },
  option: {
    ...row,
    ...centered,
    gap: space.sm,
    paddingHorizontal: space.md,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent },
}));

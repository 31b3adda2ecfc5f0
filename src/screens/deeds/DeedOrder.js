import { useState } from 'react';
import { View } from 'react-native';
import { layout, row, ruled, space, themedStyles } from '../../components/theme';
import { IconButton } from '../../components/ui/Button';
import { LiveText, Text } from '../../components/ui/Text';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { useDeedActions } from '../../utils/deeds/hooks';
import { deedsStrings } from '../../utils/deeds/strings';

/** @param {{ deeds: import('../../utils/deeds/rules/deeds').Deed[] }} props */
export function DeedOrder({ deeds }) {
  const styles = useStyles();
  const { reportFailedSave } = useServices();
  const actions = useDeedActions();
  const t = useStringsOf(deedsStrings);
  const [outcome, setOutcome] = useState(t.orderHelp);
  /** @type {(index: number, step: 1 | -1) => { disabled: boolean, onPress: () => void }} */
  const moves = (index, step) => ({
    disabled: !deeds[index + step],
    onPress: () =>
      actions
        .move(deeds[index].id, step)
        .then(() => setOutcome(t.moved(deeds[index].title, index + step + 1, deeds.length)), reportFailedSave),
  });
  return (
    <View>
      {deeds.map(({ id, title }, index) => (
        <View key={id} style={styles.deed}>
          <Text style={layout.fill}>{title}</Text>
          <IconButton icon="arrow-up" label={t.moveUp(title)} {...moves(index, -1)} />
          <IconButton icon="arrow-down" label={t.moveDown(title)} {...moves(index, 1)} />
        </View>
      ))}
      <LiveText variant="caption" style={styles.outcome}>
        {outcome}
      </LiveText>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  deed: { ...row, paddingVertical: space.sm, ...ruled(colors) },
  outcome: { paddingTop: space.md },
}));

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, row, space } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Message } from '../../components/ui/Message';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { MAX_DEEDS } from '../../utils/deeds/rules/deeds';
import { offersLeft } from '../../utils/deeds/rules/suggestions';
import { deedsStrings } from '../../utils/deeds/strings';
import { Suggestions } from './Suggestions';

/** @typedef {import('../../utils/deeds/rules/deeds').Deed} Deed */

/**
 * The ways to add a deed. The suggestions start open for someone who has none, and stay open as they are taken.
 * @param {{ count: number, active: Deed[], onAdd: (blank: Deed) => void }} props `count` includes the archived.
 */
export function AddDeed({ count, active, onAdd }) {
  const { newId, notice } = useServices();
  const t = useStringsOf(deedsStrings);
  const [isOpen, setOpen] = useState(count === 0);
  const add = () =>
    count < MAX_DEEDS
      ? onAdd({ id: newId(), title: '', suggestion: null, target: null, weekdays: null, archived: false })
      : notice.set({ message: t.tooMany });
  return (
    <View style={styles.ways}>
      {count === 0 && <Message inline icon="checkbox-marked-circle-outline" title={t.empty} help={t.emptyHelp} />}
      {offersLeft(active).length > 0 && (
        <View>
          <Touchable aria-label={t.suggestions} aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={row}>
            <Text variant="overline" style={layout.fill}>
              {t.suggestions}
            </Text>
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="gold" />
          </Touchable>
          {isOpen && <Suggestions active={active} />}
        </View>
      )}
      <Button kind={isOpen ? 'plain' : 'outlined'} icon="pencil-outline" label={t.add} onPress={add} />
    </View>
  );
}

const styles = StyleSheet.create({ ways: { gap: space.sm } });

import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { centered, column, layout, row, space } from '../../components/theme';
import { Button, IconButton } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Icon } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useFootInset } from '../../utils/audio/hooks/useFootInset';
import { useStringsOf } from '../../utils/core/hooks/services';
import { keepScreenAwake } from '../../utils/platform/keepAwake';
import { useCounterReady, useSession, useTasbih } from '../../utils/tasbih/hooks';
import { isComplete } from '../../utils/tasbih/rules/session';
import { tasbihStrings } from '../../utils/tasbih/strings';
import { GardenOffer } from './GardenOffer';
import { PhraseSheet } from './PhraseSheet';
import { TapArea } from './TapArea';
import { TargetSheet } from './TargetSheet';

export function TasbihScreen() {
  const t = useStringsOf(tasbihStrings);
  const ready = useCounterReady();
  useFocusEffect(keepScreenAwake);
  return (
    <Screen title={t.title} actions={<IconButton icon="history" label={t.history} to="TasbihHistory" />} query={ready}>
      {() => <Counter />}
    </Screen>
  );
}

function Counter() {
  const t = useStringsOf(tasbihStrings);
  const tasbih = useTasbih();
  const bottom = useFootInset();
  const [sheet, setSheet] = useState(/** @type {'phrase' | 'target' | 'reset' | null} */ (null));
  const [draft, setDraft] = useState('');
  const phrase = useSession((session) => session.phrase) ?? '';
  const target = useSession((session) => session.target) ?? 0;
  const isDone = useSession(isComplete) ?? false;
  const isBegun = useSession((session) => session.count > 0);
  const close = () => setSheet(null);
  // Both at once, so that the focus can leave the disabled button as the sheet goes.
  function reset() {
    tasbih.restart();
    close();
  }
  const choice = {
    warning: isBegun ? t.changeRestarts : undefined,
    onClose: close,
    /** @type {typeof tasbih.choose} */
    onChoose(goal) {
      tasbih.choose(goal);
      close();
    },
  };

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.counter, { paddingBottom: bottom + space.md }]}
    >
      <Touchable aria-label={t.changePhrase(phrase)} onPress={() => setSheet('phrase')} style={styles.phrase}>
        <Text variant={phrase.length > 26 ? 'title' : 'display'} center style={layout.shrink}>
          {phrase}
        </Text>
        <Icon name="chevron-down" color="gold" />
      </Touchable>
      <TapArea target={target} isDone={isDone} />
      <View style={styles.offer}>{isDone && <GardenOffer phrase={phrase} />}</View>
      <View style={styles.controls}>
        <IconButton repeats icon="minus-circle-outline" label={t.undo} disabled={!isBegun} onPress={tasbih.undo} />
        <View style={layout.fill}>
          <Button kind="outlined" label={t.target(target)} onPress={() => setSheet('target')} />
        </View>
        <IconButton icon="restore" label={t.reset} disabled={!isBegun} onPress={() => setSheet('reset')} />
      </View>
      {sheet === 'phrase' && <PhraseSheet phrase={phrase} draft={draft} onDraft={setDraft} {...choice} />}
      {sheet === 'target' && <TargetSheet target={target} {...choice} />}
      {sheet === 'reset' && (
        <ConfirmSheet
          question={t.resetQuestion}
          warning={isDone ? t.resetKeeps : t.resetDrops}
          confirm={t.resetConfirm}
          onConfirm={reset}
          onClose={close}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  counter: { ...column, flexGrow: 1, paddingHorizontal: space.lg },
  phrase: { ...row, ...centered, gap: space.sm, paddingVertical: space.md },
  // Its room is kept, so that nothing moves under the thumb when the offer comes.
  offer: { ...centered, minHeight: 64 },
  controls: { ...row, gap: space.xs },
});

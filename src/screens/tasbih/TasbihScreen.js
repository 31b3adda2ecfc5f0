import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { centered, column, layout, row, space } from '../../components/theme';
import { Button, IconButton } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Icon } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useFootInset } from '../../utils/audio/hooks/useFootInset';
import { useStringsOf } from '../../utils/core/hooks/services';
import { keepScreenAwake } from '../../utils/platform/keepAwake';
import { useCounterReady, useSession, useTasbih } from '../../utils/tasbih/hooks';
import { stepOf } from '../../utils/tasbih/rules/afterPrayer';
import { isComplete } from '../../utils/tasbih/rules/session';
import { tasbihStrings } from '../../utils/tasbih/strings';
import { GardenOffer } from './GardenOffer';
import { PhraseSheet } from './PhraseSheet';
import { StepMarks } from './Steps';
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
  const phrase = useSession((session) => stepOf(session).phrase) ?? '';
  const target = useSession((session) => stepOf(session).target) ?? 0;
  const isSequence = useSession((session) => Boolean(session.sequence)) ?? false;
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
      <View style={[styles.kinds, isSequence && styles.alone]}>
        <Segments
          label={t.kind}
          options={t.kinds}
          value={isSequence ? 'sequence' : 'single'}
          onChange={(kind) => tasbih.chooseSequence(kind === 'sequence')}
        />
      </View>
      {!isSequence && (
        <Touchable aria-label={t.changePhrase(phrase)} onPress={() => setSheet('phrase')} style={styles.phrase}>
          <Text variant={phrase.length > 26 ? 'title' : 'display'} center style={layout.shrink}>
            {phrase}
          </Text>
          <Icon name="chevron-down" color="gold" />
        </Touchable>
      )}
      <TapArea target={target} isDone={isDone} isSequence={isSequence} />
      <View style={styles.offer}>
        {isDone && <GardenOffer phrase={phrase} />}
        {!isDone && isSequence && <Text variant="caption">{t.sequenceSource}</Text>}
      </View>
      <View style={styles.controls}>
        <IconButton repeats icon="minus-circle-outline" label={t.undo} disabled={!isBegun} onPress={tasbih.undo} />
        <View style={layout.fill}>
          {isSequence ? (
            <StepMarks isDone={isDone} />
          ) : (
            <Button kind="outlined" label={t.target(target)} onPress={() => setSheet('target')} />
          )}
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
  kinds: { paddingTop: space.md },
  alone: { paddingBottom: space.md },
  phrase: { ...row, ...centered, gap: space.sm, paddingVertical: space.sm },
  // Its room is kept, so that nothing moves under the thumb when the offer comes.
  offer: { ...centered, minHeight: 64 },
  controls: { ...row, gap: space.xs },
});

import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { NumberField, numberIn } from '../../components/ui/NumberField';
import { Segments } from '../../components/ui/Segments';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { TARGETS, USUAL_TARGETS } from '../../utils/tasbih/rules/session';
import { tasbihStrings } from '../../utils/tasbih/strings';

/** @param {{ target: number, warning?: string, onChoose: (goal: { target: number }) => void, onClose: () => void }} props */
export function TargetSheet({ target, warning, onChoose, onClose }) {
  const t = useStringsOf(tasbihStrings);
  const { number } = useStrings();
  const [text, setText] = useState(number(target));
  const typed = numberIn(text, TARGETS);
  const chooseTyped = () => typed && onChoose({ target: typed });
  return (
    <Sheet title={t.chooseTarget} onClose={onClose}>
      {warning && <Text variant="caption">{warning}</Text>}
      <Segments
        label={t.chooseTarget}
        options={Object.fromEntries(USUAL_TARGETS.map((usual) => [usual, number(usual)]))}
        spoken={Object.fromEntries(USUAL_TARGETS.map((usual) => [usual, t.target(usual)]))}
        value={String(target)}
        onChange={(usual) => onChoose({ target: Number(usual) })}
      />
      <NumberField
        label={t.ownTarget}
        range={TARGETS}
        value={text}
        onChangeText={setText}
        onSubmitEditing={chooseTyped}
      />
      <Button label={t.useTarget} disabled={!typed} onPress={chooseTyped} />
    </Sheet>
  );
}

import { NumberForm } from '../../components/ui/NumberForm';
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
      <NumberForm
        label={t.ownTarget}
        range={TARGETS}
        initial={target}
        submitLabel={t.useTarget}
        onSubmit={(typed) => onChoose({ target: typed })}
      />
    </Sheet>
  );
}

import { useUnfinishedDrill } from '../../utils/audio/hooks/drill';
import { playerStrings } from '../../utils/audio/strings/player';
import { useStringsOf } from '../../utils/core/hooks/services';
import { ListRow } from '../ui/ListRow';

/**
 * Someone who has left no drill unfinished sees nothing.
 * @param {{ onResume?: () => void }} props
 */
export function UnfinishedDrill({ onResume }) {
  const t = useStringsOf(playerStrings).drill;
  const unfinished = useUnfinishedDrill();
  if (!unfinished) return null;

  function resume() {
    unfinished?.resume();
    onResume?.();
  }

  return (
    <ListRow
      testID="unfinished-drill"
      icon="history"
      color="accent"
      title={t.resume}
      detail={[t.place(unfinished.drill), ...t.counts(unfinished.drill)].join('، ')}
      onPress={resume}
    />
  );
}

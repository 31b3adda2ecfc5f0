import { Message } from '../../components/ui/Message';
import { useStringsOf } from '../../utils/core/hooks/services';
import { libraryStrings } from '../../utils/library/strings';

/** A link to a category or an item that this build lacks. */
export function Missing() {
  const t = useStringsOf(libraryStrings);
  return <Message icon="link-variant-off" title={t.missing} help={t.missingHelp} />;
}

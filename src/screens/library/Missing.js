import { Message } from '../../components/Message';
import { useStringsOf } from '../../utils/hooks/services';
import { libraryStrings } from '../../utils/i18n/library';

/** A link to a category or an item that this build lacks. */
export function Missing() {
  const t = useStringsOf(libraryStrings);
  return <Message icon="link-variant-off" title={t.missing} help={t.missingHelp} />;
}

import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { quranStrings } from '../../utils/quran/strings';
import { Failure, Loading, Message } from '../ui/Message';

/**
 * Why a list of bookmarks has nothing in it.
 * @param {{ status: import('../../utils/bookmarks/service').BookmarksState['status'], inline?: boolean }} props
 */
export function NoBookmarks({ status, inline }) {
  const { load } = useServices().bookmarks;
  const t = useStringsOf(quranStrings).bookmarks;
  if (status === 'loading') return <Loading />;
  if (status === 'ready') return <Message inline={inline} icon="bookmark-outline" title={t.empty} help={t.emptyHelp} />;
  const help = status === 'newerFormat' ? t.newerFormatHelp : t.failedHelp;
  return <Failure inline={inline} title={t.failed} help={help} onRetry={load} />;
}

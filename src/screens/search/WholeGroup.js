import { StyleSheet, View } from 'react-native';
import { space } from '../../components/theme';
import { List } from '../../components/ui/List';
import { Failure, Loading } from '../../components/ui/Message';
import { useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { usePages } from '../../utils/search/hooks/usePages';
import { searchStrings } from '../../utils/search/strings/search';
import { GroupHeading } from './GroupHeading';
import { ResultRow } from './ResultRow';

/** @typedef {import('react').ReactNode} ReactNode */

const ROW_HEIGHT = 130;

/** @param {{ item: { id: string, content: ReactNode } }} props */
const Row = ({ item }) => item.content;

/** @param {{ group: import('../../utils/search/online').ShownGroup, lead: ReactNode, failure: ReactNode }} props */
export function WholeGroup({ group, lead, failure }) {
  const shared = useStrings();
  const t = useStringsOf(searchStrings);
  const { results, page, loadMore } = usePages(group);
  const more = page.error ? (
    <Failure inline title={t.failed} help={shared.loadFailedHelp} onRetry={page.refetch} />
  ) : (
    <View style={styles.more}>
      <Loading />
    </View>
  );
  const lines = [
    { id: 'lead', content: lead },
    { id: 'heading', content: <GroupHeading group={group} /> },
    ...results.map((result) => ({ id: result.id, content: <ResultRow result={result} /> })),
    { id: 'more', content: results.length < group.total && more },
    { id: 'failure', content: failure },
  ];
  return (
    <List items={lines.filter(({ content }) => content)} Row={Row} rowHeight={ROW_HEIGHT} onEndReached={loadMore} />
  );
}

const styles = StyleSheet.create({ more: { paddingVertical: space.xl } });

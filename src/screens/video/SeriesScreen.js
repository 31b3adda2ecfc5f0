import { List } from '../../components/ui/List';
import { NotFound } from '../../components/ui/NotFound';
import { Screen } from '../../components/ui/Screen';
import { VIDEO_ROW_HEIGHT } from '../../components/video/VideoRow';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useSeries } from '../../utils/video/hooks';
import { watchStrings } from '../../utils/video/strings';
import { EntryRow } from './entries';

/** @param {{ route: { params: { id: string } } }} props */
export function SeriesScreen({ route }) {
  const t = useStringsOf(watchStrings);
  const query = useSeries(route.params.id);
  if (query.data === null) return <NotFound />;
  return (
    <Screen title={t.videos} query={query}>
      {(entries) => entries && <List items={entries} Row={EntryRow} rowHeight={VIDEO_ROW_HEIGHT} />}
    </Screen>
  );
}

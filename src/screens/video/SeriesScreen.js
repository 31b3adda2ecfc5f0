import { List } from '../../components/ui/List';
import { Loaded } from '../../components/ui/Loaded';
import { NotFound } from '../../components/ui/NotFound';
import { Screen } from '../../components/ui/Screen';
import { VIDEO_ROW_HEIGHT } from '../../components/video/VideoRow';
import { useContent } from '../../utils/core/hooks/queries';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStringsOf } from '../../utils/core/hooks/services';
import { readSeries } from '../../utils/video/sql';
import { watchStrings } from '../../utils/video/strings';
import { entriesOf, EntryRow } from './entries';

/** @param {{ route: { params: { id: string } } }} props */
export function SeriesScreen({ route }) {
  const navigation = useAppNavigation();
  const t = useStringsOf(watchStrings);
  const query = useContent('catalog', readSeries, route.params.id);
  if (query.value === null) return <NotFound />;
  return (
    <Screen title={t.videos} onBack={navigation.goBack}>
      <Loaded query={query}>
        {(series) => series && <List items={entriesOf(series)} Row={EntryRow} rowHeight={VIDEO_ROW_HEIGHT} />}
      </Loaded>
    </Screen>
  );
}

import { List } from '../../components/List';
import { Loaded } from '../../components/Loaded';
import { NotFound } from '../../components/NotFound';
import { Screen } from '../../components/Screen';
import { VIDEO_ROW_HEIGHT } from '../../components/VideoRow';
import { readSeries } from '../../utils/data/videos';
import { useContent } from '../../utils/hooks/queries';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useStringsOf } from '../../utils/hooks/services';
import { watchStrings } from '../../utils/i18n/watch';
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

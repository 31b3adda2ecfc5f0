import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DownloadAllButton } from '../../components/DownloadButton';
import { FilterBox } from '../../components/FilterBox';
import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Loading, Message } from '../../components/Message';
import { SpeakerRow } from '../../components/SpeakerRow';
import { Text } from '../../components/Text';
import { column, row, space } from '../../components/theme';
import { TrackRow } from '../../components/TrackRow';
import { filterByWords, filterSpeakers, filterTracks, putFirst } from '../../utils/domain/audioFilter';
import { groupBySpeaker } from '../../utils/domain/track';
import { useWarmPlayer } from '../../utils/hooks/player';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useStrings, useStringsOf } from '../../utils/hooks/services';
import { useLive } from '../../utils/hooks/useSpoken';
import { listenStrings } from '../../utils/i18n/listen';

/** @typedef {import('../../utils/domain/track').Collection} Collection */
/** @typedef {{ id: string, Row: import('react').ComponentType<{ item: any }>, value: unknown }} Entry */

const FITS_ON_SCREEN = 7;

/**
 * @template {{ id: string }} Item
 * @param {{
 *   label: string, find: (filter: string) => Item[], title?: string, action?: import('react').ReactNode,
 *   Row: import('react').ComponentType<{ item: Item }>, rowHeight: number,
 * }} props `find` gives every item for an empty filter.
 */
function FilteredList({ label, find, title, action, Row, rowHeight }) {
  const t = useStringsOf(listenStrings);
  const [filter, setFilter] = useState('');
  const found = find(filter);
  const matches = filter !== '' && found.length > 0 ? t.matches(found.length) : '';
  /** @type {Entry[]} */
  const items = found.map((value) => ({ id: value.id, Row, value }));
  // The title scrolls away with the rows, which large text would otherwise leave no room for.
  if (title && filter === '') items.unshift({ id: 'summary', Row: Summary, value: { title, action } });
  return (
    <>
      <View style={styles.controls}>
        {(filter !== '' || found.length > FITS_ON_SCREEN) && (
          <FilterBox label={label} value={filter} onChange={setFilter} />
        )}
        <View {...useLive(matches)}>
          {matches !== '' && (
            <Text variant="label" color="gold" style={styles.matches}>
              {matches}
            </Text>
          )}
        </View>
      </View>
      {found.length === 0 ? (
        <Message icon="magnify" title={t.noMatch} help={t.noMatchHelp} />
      ) : (
        // A new filter starts from the top, where its best match is.
        <List key={filter} items={items} Row={EntryRow} rowHeight={rowHeight} />
      )}
    </>
  );
}

/** @param {{ item: Entry }} props */
const EntryRow = ({ item: { Row, value } }) => <Row item={value} />;

/** @param {{ item: { title: string, action?: import('react').ReactNode } }} props */
const Summary = ({ item: { title, action } }) => (
  <View style={styles.summary}>
    <Text variant="label" color="gold" style={styles.title}>
      {title}
    </Text>
    {action}
  </View>
);

/** @param {{ collections: Collection[], favourites?: string[], label?: string }} props It waits for the favourites, which come first. */
export function SpeakerList({ collections, favourites, label }) {
  const t = useStringsOf(listenStrings);
  if (!favourites) return <Loading />;
  const speakers = groupBySpeaker(collections).map((one) => ({ ...one, isFavourite: favourites.includes(one.id) }));
  const ordered = putFirst(speakers, (speaker) => speaker.isFavourite);
  const find = (/** @type {string} */ filter) => filterSpeakers(ordered, filter);
  return <FilteredList label={label ?? t.reciterFilter} find={find} Row={SpeakerRow} rowHeight={79} />;
}

/** @param {{ collections: Collection[], title?: string }} props */
export function CollectionList({ collections, title }) {
  const t = useStringsOf(listenStrings);
  const find = (/** @type {string} */ filter) => filterByWords(collections, filter, (item) => item.title);
  return <FilteredList label={t.titleFilter} find={find} title={title} Row={CollectionRow} rowHeight={65} />;
}

/** @param {{ item: Collection }} props */
function CollectionRow({ item }) {
  const navigation = useAppNavigation();
  const t = useStringsOf(listenStrings);
  return (
    <ListRow
      testID={item.id}
      title={item.title}
      detail={t.extent(item)}
      trailing={<Icon name="chevron-left" color="muted" />}
      onPress={() => navigation.navigate('Collection', { id: item.id })}
    />
  );
}

/** @param {{ tracks: import('../../utils/domain/track').Track[], title: string }} props */
export function TrackList({ tracks, title }) {
  const t = useStringsOf(listenStrings);
  const surahFilter = useStrings().index.filter;
  useWarmPlayer();
  // The queue is the whole collection, whatever the filter leaves.
  const find = (/** @type {string} */ filter) =>
    filterTracks(tracks, filter).map((track) => ({ id: track.id, track, queue: tracks }));
  return (
    <FilteredList
      label={tracks[0].surah ? surahFilter : t.titleFilter}
      find={find}
      title={title}
      action={<DownloadAllButton tracks={tracks} />}
      Row={QueuedTrackRow}
      rowHeight={65}
    />
  );
}

/** @param {{ item: Parameters<typeof TrackRow>[0] & { id: string } }} props */
const QueuedTrackRow = ({ item: { track, queue } }) => <TrackRow track={track} queue={queue} />;

const styles = StyleSheet.create({
  controls: { ...column, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  summary: { ...row, flexWrap: 'wrap', columnGap: space.sm, paddingVertical: space.xs },
  matches: { marginTop: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});

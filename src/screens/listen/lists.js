import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DownloadAllButton } from '../../components/audio/DownloadButton';
import { SpeakerRow } from '../../components/audio/SpeakerRow';
import { TrackRow } from '../../components/audio/TrackRow';
import { column, layout, row, space } from '../../components/theme';
import { FilterBox } from '../../components/ui/FilterBox';
import { GroupLabel } from '../../components/ui/GroupLabel';
import { List } from '../../components/ui/List';
import { ListRow } from '../../components/ui/ListRow';
import { Message } from '../../components/ui/Message';
import { Text } from '../../components/ui/Text';
import { useWarmPlayer } from '../../utils/audio/hooks/player';
import { filterByWords, filterSpeakers, filterTracks } from '../../utils/audio/rules/filter';
import { groupReciters } from '../../utils/audio/rules/reciters';
import { groupBySpeaker } from '../../utils/audio/rules/track';
import { listenStrings } from '../../utils/audio/strings/listen';
import { useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { useLive } from '../../utils/core/hooks/useSpoken';
import { quranStrings } from '../../utils/quran/strings';

/** @typedef {import('../../utils/audio/rules/track').Collection} Collection */
/** @typedef {{ id: string, Row: import('react').ComponentType<{ item: any }>, value: unknown }} Entry */

const FITS_ON_SCREEN = 7;

/**
 * @template {{ id: string }} Item
 * @param {{
 *   label: string, find: (filter: string) => Item[], title?: string, action?: import('react').ReactNode,
 *   Row: import('react').ComponentType<{ item: Item }>, rowHeight: number, groupOf?: (item: Item) => string,
 * }} props `find` gives every item for an empty filter, and these are then under the names of their groups.
 */
function FilteredList({ label, find, title, action, Row, rowHeight, groupOf }) {
  const t = useStringsOf(listenStrings);
  const [filter, setFilter] = useState('');
  const found = find(filter);
  const matches = filter !== '' && found.length > 0 ? t.matches(found.length) : '';
  /** @type {Entry[]} */
  const items = found.flatMap((value, at) => {
    const entry = { id: value.id, Row, value };
    const group = filter === '' && groupOf?.(value);
    const isFirst = group && (at === 0 || group !== groupOf?.(found[at - 1]));
    return isFirst ? [{ id: group, Row: GroupRow, value: group }, entry] : entry;
  });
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
            <Text variant="overline" style={styles.matches}>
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

/** @param {{ item: string }} props */
const GroupRow = ({ item }) => <GroupLabel>{item}</GroupLabel>;

/** @param {{ item: { title: string, action?: import('react').ReactNode } }} props */
const Summary = ({ item: { title, action } }) => (
  <View style={styles.summary}>
    <Text variant="overline" style={layout.stretch}>
      {title}
    </Text>
    {action}
  </View>
);

/** @param {{ collections: Collection[], own: Parameters<typeof groupReciters>[1] }} props */
export function ReciterList({ collections, own }) {
  const t = useStringsOf(listenStrings);
  const speakers = groupBySpeaker(collections).map((one) => ({
    ...one,
    isFavourite: own.favourites.includes(one.id),
  }));
  const reciters = groupReciters(speakers, own, (speaker) => speaker.collections);
  return (
    <FilteredList
      label={t.reciterFilter}
      find={(filter) => filterSpeakers(reciters, filter)}
      groupOf={({ group }) => t.reciterGroups[group]}
      Row={SpeakerRow}
      rowHeight={79}
    />
  );
}

/** @param {{ collections: Collection[] }} props Of sermons. */
export function SpeakerList({ collections }) {
  const t = useStringsOf(listenStrings);
  const speakers = groupBySpeaker(collections);
  const find = (/** @type {string} */ filter) => filterSpeakers(speakers, filter);
  return <FilteredList label={t.sermons.filter} find={find} Row={SpeakerRow} rowHeight={79} />;
}

/** @param {{ collections: Collection[], title?: string }} props */
export function CollectionList({ collections, title }) {
  const t = useStringsOf(listenStrings);
  const find = (/** @type {string} */ filter) => filterByWords(collections, filter, (item) => item.title);
  return <FilteredList label={t.titleFilter} find={find} title={title} Row={CollectionRow} rowHeight={65} />;
}

/** @param {{ item: Collection }} props */
function CollectionRow({ item }) {
  const t = useStringsOf(listenStrings);
  const { number } = useStrings();
  return (
    <ListRow testID={item.id} title={number(item.title)} detail={t.extent(item)} to={['Collection', { id: item.id }]} />
  );
}

/** @param {{ tracks: import('../../utils/audio/rules/track').Track[], title: string }} props */
export function TrackList({ tracks, title }) {
  const t = useStringsOf(listenStrings);
  const surahFilter = useStringsOf(quranStrings).index.filter;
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
});

import { View } from 'react-native';
import { ruled, space, themedStyles } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { Heading, Text } from '../../components/ui/Text';
import { Thumbnail, VideoRow } from '../../components/video/VideoRow';
import { useRemembered } from '../../utils/audio/hooks/player';
import { isFinished } from '../../utils/audio/rules/playback';
import { useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { watchStrings } from '../../utils/video/strings';

/** @typedef {import('../../utils/video/sql').Series} Series */
/** @typedef {import('../../utils/video/sql').FullSeries} FullSeries */
/** @param {{ item: import('../../utils/video/hooks').Entry }} props */
export function EntryRow({ item }) {
  if ('parts' in item) return <SeriesHead series={item} />;
  return 'partCount' in item ? <SeriesRow series={item} /> : <VideoRow item={item} />;
}

/** @param {Series} series */
function useFacts({ speaker, partCount }) {
  return [speaker, useStringsOf(watchStrings).parts(partCount)].filter(Boolean).join('، ');
}

/** @param {{ series: Series }} props */
function SeriesRow({ series }) {
  const t = useStringsOf(watchStrings);
  const facts = useFacts(series);
  return (
    <ListRow
      testID={series.id}
      aria-label={`${t.openSeries(series.title)}، ${facts}`}
      title={useStrings().number(series.title)}
      detail={facts}
      leading={<Thumbnail url={series.thumbUrl} icon="playlist-play" />}
      to={['VideoSeries', { id: series.id }]}
    />
  );
}

/** @param {{ series: FullSeries }} props */
function SeriesHead({ series }) {
  const styles = useStyles();
  const t = useStringsOf(watchStrings);
  const { parts } = series;
  const due = useRemembered((memory) => {
    const latest = memory.latestOf(parts);
    return latest && isFinished(memory.progressOf(latest)) ? parts[parts.indexOf(latest) + 1] : latest;
  });
  return (
    <View testID={series.id} style={styles.head}>
      <Thumbnail url={series.thumbUrl} icon="playlist-play" isLarge />
      <View>
        <Heading>{useStrings().number(series.title)}</Heading>
        <Text variant="caption">{useFacts(series)}</Text>
      </View>
      <Button icon="play" label={due ? t.goOn(due.title) : t.begin} to={['Video', { id: (due ?? parts[0]).id }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  head: { gap: space.sm, paddingTop: space.md, paddingBottom: space.lg, ...ruled(colors) },
}));

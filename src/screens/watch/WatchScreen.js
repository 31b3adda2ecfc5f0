import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { Loaded } from '../../components/Loaded';
import { Message } from '../../components/Message';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { AlertText } from '../../components/Text';
import { column, row, space } from '../../components/theme';
import { VIDEO_ROW_HEIGHT, VideoRow } from '../../components/VideoRow';
import { listVideos } from '../../utils/data/videos';
import { useContentQuery } from '../../utils/hooks/queries';
import { useService, useServices, useStore, useStringsOf } from '../../utils/hooks/services';
import { watchStrings } from '../../utils/i18n/watch';
import { hasBackend } from '../../utils/services/backend';
import { createNetwork } from '../../utils/services/network';

/** @typedef {import('../../utils/data/videos').VideoSection} VideoSection */

const FIRST_PAGE = 50;

export function WatchScreen() {
  const t = useStringsOf(watchStrings);
  const [section, setSection] = useState(/** @type {VideoSection} */ ('teaching'));
  const { isOnline } = useStore(useService(createNetwork));
  return (
    <Screen title={t.title}>
      <View style={styles.controls}>
        <Segments label={t.title} options={t.segments} value={section} onChange={setSection} />
        {!isOnline && (
          <View style={styles.note}>
            <Icon name="cloud-off-outline" color="muted" size={20} />
            <AlertText variant="caption" style={styles.noteText}>
              {t.offlineNote}
            </AlertText>
          </View>
        )}
      </View>
      <Section key={section} section={section} />
    </Screen>
  );
}

/**
 * Reads twice as much each time its end is reached, so it opens as fast with ten thousand videos as with ten.
 * @param {{ section: VideoSection }} props
 */
function Section({ section }) {
  const t = useStringsOf(watchStrings);
  const { content } = useServices();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const query = useContentQuery(section, () => content.read('catalog', (db) => listVideos(db, section, limit)));
  function readMore() {
    setLimit(2 * limit);
    query.reload();
  }
  return (
    <Loaded query={query}>
      {(videos) =>
        videos.length > 0 ? (
          <List
            items={videos}
            Row={VideoRow}
            rowHeight={VIDEO_ROW_HEIGHT}
            onEndReached={videos.length === limit ? readMore : undefined}
          />
        ) : (
          <Message icon="play-box-outline" title={t.empty} help={hasBackend() ? t.emptyHelp : t.emptyForGoodHelp} />
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  controls: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xs },
  note: { ...row, gap: space.sm },
  noteText: { flex: 1 },
});

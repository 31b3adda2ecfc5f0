import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { AlertText } from '../../components/Text';
import { column, row, space } from '../../components/theme';
import { VIDEO_ROW_HEIGHT, VideoRow } from '../../components/VideoRow';
import { listVideos } from '../../utils/data/videos';
import { useService, useServices, useStore, useStringsOf } from '../../utils/hooks/services';
import { watchStrings } from '../../utils/i18n/watch';
import { hasBackend } from '../../utils/services/backend';
import { createNetwork } from '../../utils/services/network';

/** @typedef {import('../../utils/data/videos').VideoSection} VideoSection */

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

/** @param {{ section: VideoSection }} props */
function Section({ section }) {
  const t = useStringsOf(watchStrings);
  const { content } = useServices();
  return (
    <PagedList
      load={(limit) => content.read('catalog', (db) => listVideos(db, section, limit))}
      watch={content.watch}
      empty={{ icon: 'play-box-outline', title: t.empty, help: hasBackend() ? t.emptyHelp : t.emptyForGoodHelp }}
      Row={VideoRow}
      rowHeight={VIDEO_ROW_HEIGHT}
    />
  );
}

const styles = StyleSheet.create({
  controls: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xs },
  note: { ...row, gap: space.sm },
  noteText: { flex: 1 },
});

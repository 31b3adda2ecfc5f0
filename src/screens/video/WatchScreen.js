import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, row, space } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { AlertText } from '../../components/ui/Text';
import { VIDEO_ROW_HEIGHT } from '../../components/video/VideoRow';
import { hasBackend } from '../../utils/core/backend';
import { useService, useServices, useStore, useStringsOf } from '../../utils/core/hooks/services';
import { createNetwork } from '../../utils/core/network';
import { listSection, readSeries } from '../../utils/video/sql';
import { watchStrings } from '../../utils/video/strings';
import { entriesOf, EntryRow } from './entries';

/** @typedef {import('../../utils/video/sql').VideoSection} VideoSection */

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
 * Series and single videos, or the parts of the only series: the first level that offers a choice.
 * @type {(...args: Parameters<typeof listSection>) => Promise<import('./entries').Entry[]>}
 */
async function readEntries(db, section, limit) {
  const listed = await listSection(db, section, limit);
  const only = listed.length === 1 && 'partCount' in listed[0] && (await readSeries(db, listed[0].id));
  return only ? entriesOf(only) : listed;
}

/** @param {{ section: VideoSection }} props */
function Section({ section }) {
  const t = useStringsOf(watchStrings);
  const { content } = useServices();
  return (
    <PagedList
      load={(limit) => content.read('catalog', (db) => readEntries(db, section, limit))}
      watch={content.watch}
      empty={{ icon: 'play-box-outline', title: t.empty, help: hasBackend() ? t.emptyHelp : t.emptyForGoodHelp }}
      Row={EntryRow}
      rowHeight={VIDEO_ROW_HEIGHT}
    />
  );
}

const styles = StyleSheet.create({
  controls: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xs },
  note: { ...row, gap: space.sm },
  noteText: { flex: 1 },
});

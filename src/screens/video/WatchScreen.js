import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, layout, row, space } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { AlertText } from '../../components/ui/Text';
import { VIDEO_ROW_HEIGHT } from '../../components/video/VideoRow';
import { hasBackend } from '../../utils/core/backend';
import { useNetwork, useStore, useStringsOf } from '../../utils/core/hooks/services';
import { useVideoSection } from '../../utils/video/hooks';
import { watchStrings } from '../../utils/video/strings';
import { EntryRow } from './entries';

/** @typedef {import('../../utils/video/sql').VideoSection} VideoSection */

export function WatchScreen() {
  const t = useStringsOf(watchStrings);
  const [section, setSection] = useState(/** @type {VideoSection} */ ('teaching'));
  const { isOnline } = useStore(useNetwork());
  return (
    <Screen title={t.title}>
      <View style={styles.controls}>
        <Segments label={t.title} options={t.segments} value={section} onChange={setSection} />
        {!isOnline && (
          <View style={styles.note}>
            <Icon name="cloud-off-outline" color="muted" size={20} />
            <AlertText variant="caption" style={layout.fill}>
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
  return (
    <QueryList
      query={useVideoSection(section)}
      empty={{ icon: 'play-box-outline', title: t.empty, help: hasBackend() ? t.emptyHelp : t.emptyForGoodHelp }}
      Row={EntryRow}
      rowHeight={VIDEO_ROW_HEIGHT}
    />
  );
}

const styles = StyleSheet.create({
  controls: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xs },
  note: { ...row, gap: space.sm },
});

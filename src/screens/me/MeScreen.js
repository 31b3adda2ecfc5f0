import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { WifiOnlyRow } from '../../components/settings/WifiOnlyRow';
import { space } from '../../components/theme';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { CopyDetails } from '../../components/ui/CopyDetails';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Heading, Text } from '../../components/ui/Text';
import { UpdateRow } from '../../components/video/UpdateRow';
import { useServices, useStore, useStringsOf } from '../../utils/core/hooks/services';
import { downloadStrings } from '../../utils/downloads/strings';
import { quranStrings } from '../../utils/quran/strings';
import { meStrings } from '../../utils/settings/strings/me';
import { OnlineSearchRow } from './OnlineSearchRow';
import { Preferences } from './Preferences';
import { RegionRow } from './RegionRow';

export function MeScreen() {
  const t = useStringsOf(meStrings);
  const { clearAllData, notice } = useServices();
  const [isClearing, setClearing] = useState(false);
  return (
    <Screen title={t.tabs.me} scrolls>
      <ListRow to="Favourites" title={t.favourite.title} icon="heart-outline" />
      <BookmarksRow />
      <ListRow to="Downloads" title={useStringsOf(downloadStrings).title} icon="download-outline" />
      <Heading style={styles.group}>{t.me.groups.day}</Heading>
      <ListRow to="PrayerSettings" title={t.me.prayer} icon="mosque-outline" />
      <ListRow to="Reminders" title={t.me.reminders} icon="bell-outline" />
      <Heading style={styles.group}>{t.me.groups.display}</Heading>
      <Preferences />
      <RegionRow />
      <Heading style={styles.group}>{t.me.groups.network}</Heading>
      <WifiOnlyRow />
      <OnlineSearchRow />
      <UpdateRow />
      <Heading style={styles.group}>{t.me.groups.data}</Heading>
      <ListRow to="Backup" title={t.me.backup} icon="backup-restore" />
      <ListRow to="Privacy" title={t.me.privacyPage} icon="shield-lock-outline" />
      <ListRow to="Sources" title={t.me.sources} icon="text-box-check-outline" />
      <CopyDetails />
      <ListRow
        title={t.me.clear}
        detail={t.me.privacy}
        color="danger"
        leading={<Icon name="trash-can-outline" color="danger" />}
        onPress={() => setClearing(true)}
      />
      {isClearing && (
        <ConfirmSheet
          question={t.me.clearQuestion}
          warning={t.me.clearWarning}
          confirm={t.me.clearConfirm}
          failure={t.me.clearFailed}
          onConfirm={() => clearAllData().then(() => notice.set({ message: t.me.cleared }))}
          onClose={() => setClearing(false)}
        />
      )}
    </Screen>
  );
}

function BookmarksRow() {
  const t = useStringsOf(quranStrings);
  const { length } = useStore(useServices().bookmarks).items;
  const count = length > 0 && <Text color="muted">{t.number(length)}</Text>;
  return <ListRow to="Bookmarks" title={t.bookmarks.title} icon="bookmark-multiple-outline" trailing={count} />;
}

const styles = StyleSheet.create({ group: { marginTop: space.xl } });

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { WifiOnlyRow } from '../../components/settings/WifiOnlyRow';
import { space } from '../../components/theme';
import { CopyDetails } from '../../components/ui/CopyDetails';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Heading, Text } from '../../components/ui/Text';
import { UpdateRow } from '../../components/video/UpdateRow';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useServices, useStore, useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { downloadStrings } from '../../utils/downloads/strings';
import { quranStrings } from '../../utils/quran/strings';
import { meStrings } from '../../utils/settings/strings/me';
import { ClearDataSheet } from './ClearDataSheet';
import { OnlineSearchRow } from './OnlineSearchRow';
import { Preferences } from './Preferences';
import { RegionRow } from './RegionRow';

export function MeScreen() {
  const t = useStringsOf(meStrings);
  const [isClearing, setClearing] = useState(false);
  return (
    <Screen title={t.tabs.me} scrolls>
      <LinkRow to="Favourites" title={t.favourite.title} icon="heart-outline" />
      <BookmarksRow />
      <LinkRow to="Downloads" title={useStringsOf(downloadStrings).title} icon="download-outline" />
      <Heading style={styles.group}>{t.me.groups.display}</Heading>
      <Preferences />
      <RegionRow />
      <Heading style={styles.group}>{t.me.groups.network}</Heading>
      <WifiOnlyRow />
      <OnlineSearchRow />
      <UpdateRow />
      <Heading style={styles.group}>{t.me.groups.data}</Heading>
      <LinkRow to="Backup" title={t.me.backup} icon="backup-restore" />
      <LinkRow to="Privacy" title={t.me.privacyPage} icon="shield-lock-outline" />
      <LinkRow to="Sources" title={t.me.sources} icon="text-box-check-outline" />
      <CopyDetails />
      <ListRow
        title={t.me.clear}
        detail={t.me.privacy}
        color="danger"
        leading={<Icon name="trash-can-outline" color="danger" />}
        onPress={() => setClearing(true)}
      />
      {isClearing && <ClearDataSheet onClose={() => setClearing(false)} />}
    </Screen>
  );
}

function BookmarksRow() {
  const t = useStringsOf(quranStrings);
  const { length } = useStore(useServices().bookmarks).items;
  return <LinkRow to="Bookmarks" title={t.bookmarks.title} icon="bookmark-multiple-outline" count={length} />;
}

/**
 * @param {{
 *   to: 'Favourites' | 'Bookmarks' | 'Downloads' | 'Backup' | 'Privacy' | 'Sources',
 *   title: string, icon: import('../../components/ui/Icon').IconName, count?: number,
 * }} props
 */
function LinkRow({ to, title, icon, count }) {
  const t = useStrings();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={title}
      leading={<Icon name={icon} />}
      trailing={
        <>
          {count ? <Text color="muted">{t.number(count)}</Text> : null}
          <Icon name="chevron-left" color="muted" />
        </>
      }
      onPress={() => navigation.navigate(to)}
    />
  );
}

const styles = StyleSheet.create({ group: { marginTop: space.xl } });

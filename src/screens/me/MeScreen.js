import { useState } from 'react';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { OnlineSearchRow } from '../../components/OnlineSearchRow';
import { Screen } from '../../components/Screen';
import { UpdateRow } from '../../components/UpdateRow';
import { WifiOnlyRow } from '../../components/WifiOnlyRow';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useStrings, useStringsOf } from '../../utils/hooks/services';
import { downloadStrings } from '../../utils/i18n/downloads';
import { ClearDataSheet } from './ClearDataSheet';
import { Preferences } from './Preferences';
import { RegionRow } from './RegionRow';

export function MeScreen() {
  const t = useStrings();
  const [isClearing, setClearing] = useState(false);
  return (
    <Screen title={t.tabs.me} scrolls>
      <LinkRow to="Favourites" title={t.favourite.title} icon="heart-outline" />
      <LinkRow to="Bookmarks" title={t.bookmarks.title} icon="bookmark-multiple-outline" />
      <LinkRow to="Downloads" title={useStringsOf(downloadStrings).title} icon="download-outline" />
      <Preferences />
      <RegionRow />
      <WifiOnlyRow />
      <OnlineSearchRow />
      <UpdateRow />
      <LinkRow to="Backup" title={t.me.backup} icon="backup-restore" />
      <LinkRow to="Privacy" title={t.me.privacyPage} icon="shield-lock-outline" />
      <LinkRow to="Sources" title={t.me.sources} icon="text-box-check-outline" />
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

/**
 * @param {{
 *   to: 'Favourites' | 'Bookmarks' | 'Downloads' | 'Backup' | 'Privacy' | 'Sources',
 *   title: string, icon: import('../../components/Icon').IconName,
 * }} props
 */
function LinkRow({ to, title, icon }) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={title}
      leading={<Icon name={icon} />}
      trailing={<Icon name="chevron-left" color="muted" />}
      onPress={() => navigation.navigate(to)}
    />
  );
}

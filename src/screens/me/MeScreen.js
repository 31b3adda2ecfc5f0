import { useState } from 'react';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useStrings } from '../../utils/hooks/services';
import { ClearDataSheet } from './ClearDataSheet';
import { Preferences } from './Preferences';

export function MeScreen() {
  const navigation = useAppNavigation();
  const t = useStrings();
  const [isClearing, setClearing] = useState(false);
  /** @param {'Bookmarks' | 'Favourites' | 'Backup' | 'Sources'} route */
  const leadsTo = (route) => ({
    trailing: <Icon name="chevron-left" color="muted" />,
    onPress: () => navigation.navigate(route),
  });
  return (
    <Screen title={t.tabs.me} scrolls>
      <Preferences />
      <ListRow title={t.favourite.title} leading={<Icon name="heart-outline" />} {...leadsTo('Favourites')} />
      <ListRow
        title={t.bookmarks.title}
        leading={<Icon name="bookmark-multiple-outline" />}
        {...leadsTo('Bookmarks')}
      />
      <ListRow title={t.me.backup} leading={<Icon name="backup-restore" />} {...leadsTo('Backup')} />
      <ListRow title={t.me.sources} leading={<Icon name="text-box-check-outline" />} {...leadsTo('Sources')} />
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

import { useState } from 'react';
import { View } from 'react-native';
import { WifiOnlyRow } from '../../components/settings/WifiOnlyRow';
import { layout } from '../../components/theme';
import { List } from '../../components/ui/List';
import { Message } from '../../components/ui/Message';
import { Screen } from '../../components/ui/Screen';
import { useCollections } from '../../utils/audio/hooks/catalog';
import { useWarmPlayer } from '../../utils/audio/hooks/player';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStore, useStringsOf } from '../../utils/core/hooks/services';
import { useDownloads } from '../../utils/downloads/hooks';
import { summarise } from '../../utils/downloads/rules';
import { downloadStrings } from '../../utils/downloads/strings';
import { DownloadRow } from './DownloadRow';
import { GroupActions, GroupRow } from './GroupRow';
import { groupDownloads } from './groups';

/** @typedef {import('./groups').Group} Group */

/**
 * @typedef {{ id: string } & ({ kind: 'setting' } | { kind: 'download', download: Group['downloads'][number] }
 *   | { kind: 'group', group: Group, collectionTitle?: string, isOpen: boolean, onToggle: () => void } | { kind: 'actions', group: Group })} Item
 */

// A longer group starts folded, so that a whole reciter is one row.
const MOST_SHOWN_AT_FIRST = 10;

export function DownloadsScreen() {
  const t = useStringsOf(downloadStrings);
  const navigation = useAppNavigation();
  const service = useDownloads();
  const state = useStore(service);
  const subtitle = state.value?.length ? t.used(summarise(state.value).bytes) : undefined;
  const query = { data: state.value, error: state.error, refetch: service.load };
  const browse = { label: t.browse, onPress: () => navigation.popTo('Tabs', { screen: 'Listen' }) };
  return (
    <Screen title={t.title} subtitle={subtitle} query={query}>
      {(downloads) =>
        downloads.length > 0 ? (
          <Groups groups={groupDownloads(downloads)} />
        ) : (
          <>
            <View style={layout.gutters}>
              <WifiOnlyRow />
            </View>
            <Message icon="download-outline" title={t.empty} help={t.emptyHelp} action={browse} />
          </>
        )
      }
    </Screen>
  );
}

/** @param {{ groups: Group[] }} props */
function Groups({ groups }) {
  useWarmPlayer();
  // Their titles tell two recordings by one reciter apart.
  const collections = useCollections(groups.map(({ id }) => id));
  const [chosen, setChosen] = useState(/** @type {Record<string, boolean>} */ ({}));
  /** @type {Item[]} */
  const items = [{ id: 'setting', kind: 'setting' }];
  for (const group of groups) {
    const { id, downloads } = group;
    const isOpen = chosen[id] ?? downloads.length <= MOST_SHOWN_AT_FIRST;
    const onToggle = () => setChosen({ ...chosen, [id]: !isOpen });
    const collectionTitle = collections?.find((one) => one.id === id)?.title;
    items.push({ id: `group ${id}`, kind: 'group', group, collectionTitle, isOpen, onToggle });
    if (!isOpen) continue;
    if (downloads.length > 1) items.push({ id: `actions ${id}`, kind: 'actions', group });
    for (const download of downloads) items.push({ id: `download ${download.id}`, kind: 'download', download });
  }
  return <List items={items} Row={Row} rowHeight={65} />;
}

/** @param {{ item: Item }} props */
function Row({ item }) {
  if (item.kind === 'setting') return <WifiOnlyRow />;
  if (item.kind === 'download') return <DownloadRow download={item.download} />;
  return item.kind === 'group' ? <GroupRow {...item} /> : <GroupActions group={item.group} />;
}

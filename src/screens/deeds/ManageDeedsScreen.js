import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Heading } from '../../components/ui/Text';
import { useWeekStart } from '../../utils/calendar/useWeekStart';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useDeeds } from '../../utils/deeds/hooks';
import { deedsStrings } from '../../utils/deeds/strings';
import { AddDeed } from './AddDeed';
import { DeedOrder } from './DeedOrder';
import { DeedSheet } from './DeedSheet';

/** @typedef {import('../../utils/deeds/rules/deeds').Deed} Deed */

export function ManageDeedsScreen() {
  const t = useStringsOf(deedsStrings);
  const query = useDeeds();
  const [editing, setEditing] = useState(/** @type {Deed | null} */ (null));
  const [isOrdering, setOrdering] = useState(false);
  const active = query.data?.filter((deed) => !deed.archived) ?? [];
  const archived = query.data?.filter((deed) => deed.archived) ?? [];

  return (
    <Screen
      title={t.manage}
      actions={
        active.length > 1 && (
          <Button kind="plain" label={isOrdering ? t.ordered : t.order} onPress={() => setOrdering(!isOrdering)} />
        )
      }
      scrolls
    >
      <Loaded query={query} inline>
        {(deeds) => (
          <View style={styles.page}>
            {isOrdering ? (
              <DeedOrder deeds={active} />
            ) : (
              <>
                <DeedList deeds={active} onEdit={setEditing} />
                <AddDeed count={deeds.length} active={active} onAdd={setEditing} />
                {archived.length > 0 && <DeedList heading={t.archived} deeds={archived} onEdit={setEditing} />}
              </>
            )}
          </View>
        )}
      </Loaded>
      {editing && <DeedSheet deed={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

/** @param {{ heading?: string, deeds: Deed[], onEdit: (deed: Deed) => void }} props */
function DeedList({ heading, deeds, onEdit }) {
  const weekStart = useWeekStart();
  const t = useStringsOf(deedsStrings);
  return (
    <View>
      {heading && <Heading>{heading}</Heading>}
      {deeds.map((deed) => (
        <ListRow
          key={deed.id}
          testID="managed-deed"
          aria-label={t.editNamed(deed.title, t.schedule(deed, weekStart))}
          title={deed.title}
          detail={t.schedule(deed, weekStart)}
          onPress={() => onEdit(deed)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ page: { gap: space.lg } });

import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Heading } from '../../components/Text';
import { row, space, themedStyles } from '../../components/theme';
import { DEEDS, listDeeds, moveDeed } from '../../utils/data/deeds';
import { useUserData } from '../../utils/hooks/queries';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useServices, useStringsOf } from '../../utils/hooks/services';
import { deedsStrings } from '../../utils/i18n/deeds';
import { AddDeed } from './AddDeed';
import { DeedSheet } from './DeedSheet';

/** @typedef {import('../../utils/domain/deeds').Deed} Deed */

export function ManageDeedsScreen() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { user, now, reportFailedSave } = useServices();
  const t = useStringsOf(deedsStrings);
  const query = useUserData(DEEDS, listDeeds);
  const [editing, setEditing] = useState(/** @type {Deed | null} */ (null));
  const active = query.value?.filter((deed) => !deed.archived) ?? [];
  const archived = query.value?.filter((deed) => deed.archived) ?? [];

  /** @param {Deed} deed */
  const rowOf = (deed) => (
    <ListRow
      key={deed.id}
      testID="managed-deed"
      title={deed.title}
      detail={t.plan(deed.target)}
      leading={<Icon name={deed.archived ? 'archive-outline' : 'pencil-outline'} color="muted" size={20} />}
      onPress={() => setEditing(deed)}
    />
  );
  /** @type {(deed: Deed, step: 1 | -1) => () => void} */
  const move = (deed, step) => () =>
    user.write(DEEDS, (db) => moveDeed(db, deed.id, step, now())).catch(reportFailedSave);

  return (
    <Screen title={t.manage} onBack={navigation.goBack} scrolls>
      <Loaded query={query} inline>
        {(deeds) => (
          <View style={styles.page}>
            <View>
              {active.map((deed, index) => (
                <View key={deed.id} style={styles.deed}>
                  <View style={styles.name}>{rowOf(deed)}</View>
                  <View style={styles.arrows}>
                    <IconButton
                      icon="arrow-up"
                      label={t.moveUp(deed.title)}
                      disabled={index === 0}
                      onPress={move(deed, -1)}
                    />
                    <IconButton
                      icon="arrow-down"
                      label={t.moveDown(deed.title)}
                      disabled={index === active.length - 1}
                      onPress={move(deed, 1)}
                    />
                  </View>
                </View>
              ))}
            </View>
            <AddDeed count={deeds.length} onAdd={setEditing} />
            {archived.length > 0 && (
              <View>
                <Heading>{t.archived}</Heading>
                {archived.map(rowOf)}
              </View>
            )}
          </View>
        )}
      </Loaded>
      {editing && <DeedSheet deed={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { gap: space.lg },
  deed: { flexDirection: 'row' },
  name: { flex: 1 },
  arrows: { ...row, borderBottomWidth: 1, borderColor: colors.line },
}));

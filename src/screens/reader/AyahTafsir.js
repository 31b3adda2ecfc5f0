import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { row } from '../../components/theme';
import { readTafsir } from '../../utils/data/queues';
import { useContentQuery } from '../../utils/hooks/queries';
import { useServices, useStringsOf } from '../../utils/hooks/services';
import { playerStrings } from '../../utils/i18n/player';

/**
 * Plays the chosen audio tafsir of an ayah, and changes that choice.
 * @param {{
 *   ayah: import('../../utils/domain/quran').AyahRef, chosenId: string | null | undefined,
 *   onChoose: (id: string) => void, onPlay: (queued: import('../../utils/data/queues').Queued) => void,
 * }} props `chosenId` is undefined while it loads.
 */
export function AyahTafsir({ ayah, chosenId, onChoose, onPlay }) {
  const { content } = useServices();
  const t = useStringsOf(playerStrings).tafsir;
  const [isChoosing, setChoosing] = useState(false);
  const found = useContentQuery(`${chosenId} ${ayah.surah}:${ayah.ayah}`, async () =>
    chosenId === undefined ? null : content.read('catalog', (db) => readTafsir(db, ayah, chosenId)),
  ).value;
  const { works = [], chosen, queued } = found ?? {};
  if (found && !chosen) return null;

  /** @param {(typeof works)[number]} work */
  function detailOf({ id, trackId, firstAyah }) {
    const extent = t.extents[!trackId ? 'none' : firstAyah ? 'passage' : 'surah'];
    return id === chosen?.id ? t.chosen(extent) : extent;
  }
  /** @param {string} id */
  function choose(id) {
    setChoosing(false);
    onChoose(id);
  }
  return (
    <>
      {chosen && !chosen.trackId && <Text variant="caption">{t.gap(chosen.title)}</Text>}
      <View style={row}>
        <View style={styles.fill}>
          <Button
            kind="outlined"
            icon="headphones"
            label={t.play(queued?.track.speaker)}
            disabled={!queued}
            onPress={() => queued && onPlay(queued)}
          />
        </View>
        <IconButton icon="swap-horizontal" label={t.change} onPress={() => setChoosing(true)} />
      </View>
      {isChoosing && (
        <Sheet title={t.choose} onClose={() => setChoosing(false)}>
          <View>
            {works.map((work) => (
              <ListRow
                key={work.id}
                testID={work.id}
                title={work.title}
                detail={detailOf(work)}
                trailing={work.id === chosen?.id && <Icon name="check" />}
                onPress={() => choose(work.id)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

import { useState } from 'react';
import { View } from 'react-native';
import { layout, row } from '../../components/theme';
import { Button, IconButton } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useAudioTafsir } from '../../utils/audio/hooks/ayah';
import { playerStrings } from '../../utils/audio/strings/player';
import { useStringsOf } from '../../utils/core/hooks/services';

/**
 * Plays the chosen audio tafsir of an ayah, and changes that choice.
 * @param {{
 *   ayah: import('../../utils/quran/rules/quran').AyahRef, chosenId: string | null | undefined,
 *   onChoose: (id: string) => void, onPlay: (queued: import('../../utils/audio/sql/queues').Queued) => void,
 * }} props `chosenId` is undefined while it loads.
 */
export function AyahTafsir({ ayah, chosenId, onChoose, onPlay }) {
  const t = useStringsOf(playerStrings).tafsir;
  const [isChoosing, setChoosing] = useState(false);
  const found = useAudioTafsir(ayah, chosenId);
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
        <View style={layout.fill}>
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

import { StyleSheet } from 'react-native';
import { useOpenSpeaker } from '../../utils/audio/hooks/catalog';
import { listenStrings } from '../../utils/audio/strings/listen';
import { useStringsOf } from '../../utils/core/hooks/services';
import { RADIUS } from '../theme';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Picture } from '../ui/Picture';
import { Star } from '../ui/Star';
import { Text } from '../ui/Text';

/** @param {{ item: import('../../utils/audio/rules/track').Speaker & { isFavourite?: boolean } }} props */
export function SpeakerRow({ item: speaker }) {
  const t = useStringsOf(listenStrings);
  const open = useOpenSpeaker();
  const { photoUrl } = speaker.collections[0];
  const facts = t.speakerFacts(speaker.collections);
  const initial = (
    <Star>
      <Text variant="emphasis" center maxFontSizeMultiplier={1.2}>
        {speaker.name[0]}
      </Text>
    </Star>
  );
  return (
    <ListRow
      testID={speaker.id}
      aria-label={[speaker.name, facts, speaker.isFavourite && t.favourite].filter(Boolean).join('، ')}
      variant="title"
      title={speaker.name}
      detail={facts}
      leading={
        photoUrl ? (
          <Picture url={photoUrl} style={styles.photo}>
            {initial}
          </Picture>
        ) : (
          initial
        )
      }
      trailing={speaker.isFavourite && <Icon name="heart" size={20} />}
      onPress={() => open(speaker)}
    />
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: RADIUS } });

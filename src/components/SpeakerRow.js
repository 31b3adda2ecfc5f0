import { StyleSheet, View } from 'react-native';
import { useOpenSpeaker } from '../utils/hooks/listen';
import { useStringsOf } from '../utils/hooks/services';
import { listenStrings } from '../utils/i18n/listen';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Picture } from './Picture';
import { Star } from './Star';
import { Text } from './Text';
import { RADIUS } from './theme';

/** @param {{ item: import('../utils/domain/track').Speaker & { isFavourite?: boolean } }} props */
export function SpeakerRow({ item: speaker }) {
  const t = useStringsOf(listenStrings);
  const open = useOpenSpeaker();
  return (
    <ListRow
      testID={speaker.id}
      variant="title"
      title={speaker.name}
      detail={t.speakerFacts(speaker.collections)}
      leading={
        <Picture url={speaker.collections[0].photoUrl} style={styles.photo}>
          <Star>
            <Text aria-hidden variant="strong" color="accent" center maxFontSizeMultiplier={1.2}>
              {speaker.name[0]}
            </Text>
          </Star>
        </Picture>
      }
      trailing={
        speaker.isFavourite && (
          <View role="img" aria-label={t.favourite}>
            <Icon name="heart" size={20} />
          </View>
        )
      }
      onPress={() => open(speaker)}
    />
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: RADIUS } });

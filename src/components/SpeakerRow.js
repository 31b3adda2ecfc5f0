import { View } from 'react-native';
import { useOpenSpeaker } from '../utils/hooks/listen';
import { useStringsOf } from '../utils/hooks/services';
import { listenStrings } from '../utils/i18n/listen';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Star } from './Star';
import { Text } from './Text';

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
        <Star>
          <Text aria-hidden variant="strong" color="accent" center maxFontSizeMultiplier={1.2}>
            {speaker.name[0]}
          </Text>
        </Star>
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

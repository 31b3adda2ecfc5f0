import { View } from 'react-native';
import { Ayah, QURAN_LINE_HEIGHT, QuranText } from '../../components/quran/QuranText';
import { card, layout, row, ruledAbove, space, themedStyles } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { Spoken } from '../../utils/platform/Spoken';
import { useOpenReader, usePlainText } from '../../utils/quran/hooks';
import { ayahId, pageOf } from '../../utils/quran/rules/quran';
import { splitAt } from '../../utils/similar/rules/comparison';
import { similarStrings } from '../../utils/similar/strings';

const FOLLOWING_SCALE = 0.8;

/**
 * An ayah with some slices of its words marked. An identical one shows what follows it instead.
 * @param {{
 *   at: import('../../utils/quran/rules/quran').AyahRef, texts: Record<string, string>,
 *   marked: number[][], isIdentical: boolean,
 * }} props
 */
export function ComparedAyah({ at: { surah, ayah }, texts, marked, isIdentical }) {
  const styles = useStyles();
  const t = useStringsOf(similarStrings);
  const size = useSetting('fontSize');
  const plainText = usePlainText();
  const openReader = useOpenReader();
  const [at, next] = [ayah, ayah + 1].map((number) => ({ surah, ayah: number }));
  const parts = splitAt(texts[ayahId(at)], marked);
  const following = texts[ayahId(next)];
  const spoken =
    plainText &&
    t.withDifferences(
      t.spokenAyah(ayah, plainText(at)),
      marked.map(([from, to]) => plainText(at, from, to)),
    );
  return (
    <View testID={`similar-${surah}-${ayah}`} style={styles.card}>
      <Touchable
        aria-label={`${t.reference(at)}، ${t.page(pageOf(at))}: ${t.open}`}
        onPress={() => openReader(at, { visit: true })}
        style={styles.place}
      >
        <Text variant="emphasis" style={layout.stretch}>
          {t.reference(at)}
        </Text>
        <View style={row}>
          <Text variant="note">{t.page(pageOf(at))}</Text>
          <Icon name="chevron-left" size={20} />
        </View>
      </Touchable>
      <Spoken as={spoken}>
        <Text testID="compared-ayah" style={{ lineHeight: size * QURAN_LINE_HEIGHT }}>
          {parts.map((part, index) =>
            index % 2 ? (
              <QuranText key={index} testID="differing" text={part} size={size} style={styles.marked} />
            ) : (
              <QuranText key={index} text={part} size={size} number={index === parts.length - 1 ? ayah : undefined} />
            ),
          )}
        </Text>
      </Spoken>
      {isIdentical && (
        <View style={styles.following}>
          <Text variant="overline">{following ? t.then : t.endsSurah}</Text>
          {following && <Ayah at={next} text={following} size={Math.round(size * FOLLOWING_SCALE)} />}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingHorizontal: space.lg, paddingBottom: space.md, ...card(colors) },
  place: { ...row, flexWrap: 'wrap', alignContent: 'center', columnGap: space.sm },
  marked: { color: colors.binding, backgroundColor: colors.gilt },
  following: { marginTop: space.sm, paddingTop: space.sm, ...ruledAbove(colors) },
}));

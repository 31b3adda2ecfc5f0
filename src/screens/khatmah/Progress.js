import { View } from 'react-native';
import { card, centered, layout, row, space, themedStyles, useColors } from '../../components/theme';
import { starPath } from '../../components/theme/star';
import { GroupLabel } from '../../components/ui/GroupLabel';
import { RecordRow } from '../../components/ui/RecordRow';
import { Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { comingPortions, dayCount, pagesFrom } from '../../utils/khatmah/rules/plan';
import { khatmahStrings } from '../../utils/khatmah/strings';
import { Path, Svg } from '../../utils/platform/shapes';
import { JUZ_STARTS, juzOf, PAGE_STARTS } from '../../utils/quran/rules/quran';

/** @typedef {import('../../utils/khatmah/rules/plan').Khatmah} Khatmah */

const JUZS = JUZ_STARTS.map((_, index) => index + 1);
const DAYS_SHOWN = 3;

/** @type {(from: number, to: number) => string} The stars of those juzs, ten to a row from the right. */
const stars = (from, to) =>
  JUZS.slice(from - 1, to)
    .map((juz) => starPath(380 - 40 * ((juz - 1) % 10), 20 + 40 * Math.floor((juz - 1) / 10), 18.5))
    .join('');

/** The whole khatmah, as a star for each juz. @param {{ khatmah: Khatmah }} props */
export function Progress({ khatmah: { firstPage, nextPage, startedOn, day, endsOn } }) {
  const styles = useStyles();
  const colors = useColors();
  const t = useStringsOf(khatmahStrings);
  const [first, current] = [firstPage, nextPage].map((page) => juzOf(PAGE_STARTS[page - 1]));
  const facts = [
    day <= endsOn && t.dayOf(dayCount(startedOn, day), dayCount(startedOn, endsOn)),
    t.pagesLeft(pagesFrom(nextPage)),
  ];
  return (
    <View accessible testID="khatmah-progress" style={styles.card}>
      <View style={row}>
        <View style={layout.fill}>
          <Text variant="strong">{t.progress}</Text>
          <Text variant="caption">{facts.filter(Boolean).join('، ')}</Text>
        </View>
        <Text variant="figure" color="accent" maxFontSizeMultiplier={1.3}>
          {t.percent(Math.floor((100 * (nextPage - firstPage)) / pagesFrom(firstPage)))}
        </Text>
      </View>
      <View aria-hidden style={styles.stars}>
        <Svg viewBox="0 0 400 120" width="100%" height="100%" style={styles.behind}>
          <Path d={stars(1, first - 1)} fill="none" stroke={colors.line} />
          <Path d={stars(first, current - 1)} fill={colors.accent} />
          <Path d={stars(current, current)} fill={colors.tint} stroke={colors.accent} strokeWidth={2} />
          <Path d={stars(current + 1, JUZS.length)} fill="none" stroke={colors.ornament} />
        </Svg>
        {JUZS.map((juz) => (
          <View key={juz} style={styles.cell}>
            <Text
              variant="caption"
              color={juz >= first && juz < current ? 'onAccent' : 'muted'}
              maxFontSizeMultiplier={1}
            >
              {t.number(juz)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** @param {{ khatmah: Khatmah }} props */
export function ComingDays({ khatmah }) {
  const t = useStringsOf(khatmahStrings);
  const portions = comingPortions(khatmah, DAYS_SHOWN);
  if (portions.length === 0) return null;
  return (
    <View>
      <GroupLabel>{t.coming}</GroupLabel>
      {portions.map((portion, index) => (
        <RecordRow
          key={portion.day}
          testID="khatmah-day"
          title={index === 0 ? t.tomorrow : t.weekday(portion.day)}
          amount={t.span(portion)}
          detail={t.ayahSpan(portion)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.sm,
    padding: space.md,
    ...card(colors),
  },
  stars: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    aspectRatio: 10 / 3,
  },
  behind: { position: 'absolute' },
  // A hair under a tenth, so that rounding never wraps the last of a row.
  cell: { ...centered, width: '9.99%', height: '33.3%' },
}));

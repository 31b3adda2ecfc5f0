import { StyleSheet, View } from 'react-native';
import { AyahExcerpt } from '../../components/quran/AyahExcerpt';
import { space } from '../../components/theme';
import { Binding } from '../../components/ui/Binding';
import { Button } from '../../components/ui/Button';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Heading, Text } from '../../components/ui/Text';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { useKhatmahActions } from '../../utils/khatmah/hooks';
import { shareRead } from '../../utils/khatmah/rules/plan';
import { khatmahStrings } from '../../utils/khatmah/strings';
import { useOpenReader, useSurahText } from '../../utils/quran/hooks';
import { PAGE_STARTS } from '../../utils/quran/rules/quran';

/** @param {{ nextPage: number, portion: import('../../utils/khatmah/rules/plan').Portion }} props */
export function TodayPortion({ nextPage, portion }) {
  const t = useStringsOf(khatmahStrings);
  const { reportFailedSave } = useServices();
  const actions = useKhatmahActions();
  const openReader = useOpenReader();
  const place = PAGE_STARTS[nextPage - 1];
  const { ayahs } = useSurahText(place.surah);
  const isDone = portion.left === 0;
  return (
    <View testID="khatmah-portion" style={styles.parts}>
      <Binding>
        <Text variant="strong" color="gilt" center>
          {isDone ? t.done : t.portion}
        </Text>
        <Heading variant="display" color="onBinding" center style={styles.span}>
          {t.span(portion)}
        </Heading>
        <Text color="onBinding" center>
          {t.ayahSpan(portion)}
        </Text>
      </Binding>
      <View>
        <View style={styles.sides}>
          <Text variant="overline">{t.position(place)}</Text>
          {!isDone && <Text variant="label">{t.left(portion)}</Text>}
        </View>
        <ProgressBar fraction={shareRead(portion)} label={t.portion} />
      </View>
      <AyahExcerpt at={place} text={ayahs?.[place.ayah - 1]} size={22} center />
      <View style={styles.buttons}>
        <Button
          grow
          kind={isDone ? 'outlined' : 'filled'}
          icon="book-open-page-variant-outline"
          label={nextPage === portion.first ? t.read : t.readOn(nextPage)}
          onPress={() => openReader(place)}
        />
        {!isDone && (
          <Button
            grow
            kind="outlined"
            icon="check"
            label={t.markDone}
            onPress={() => actions.moveTo(portion.last + 1).catch(reportFailedSave)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.md },
  // It fits one line on a small phone.
  span: { fontSize: 26 },
  sides: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.xl,
    marginBottom: space.xs,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

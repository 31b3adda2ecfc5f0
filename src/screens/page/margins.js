import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { PortionEnd } from '../../components/quran/PortionEnd';
import { row } from '../../components/theme';
import { Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { MARGIN } from '../../utils/quran/rules/pageFit';
import { juzOf } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';
import { Memorizing } from './memorizing';

/** @typedef {{ page: import('../../utils/quran/rules/page').Page, em: number }} Props */

/** @param {number} em It stops growing with the page, as on a phone that is on its side. */
const heightAt = (em) => Math.min(1.45 * em, 36);

/** @param {{ em: number, children: string }} props */
const Note = ({ em, children }) => (
  <Text
    aria-hidden
    variant="title"
    color="gold"
    allowFontScaling={false}
    style={{ fontSize: heightAt(em) / 2, lineHeight: heightAt(em) }}
  >
    {children}
  </Text>
);

/** @param {import('react').PropsWithChildren<{ em: number }>} props */
const Margin = ({ em, children }) => (
  <View style={[styles.margin, { height: heightAt(em), paddingHorizontal: MARGIN * em }]}>{children}</View>
);

/** @param {Props} props A page takes its first ayah's surah and juz. */
export function PageHead({ page, em }) {
  const t = useStringsOf(quranStrings);
  const { ayah } = page.ayahs[0];
  return (
    <Margin em={em}>
      <Note em={em}>{t.surahTitle(ayah.surah)}</Note>
      <Note em={em}>{t.juz(juzOf(ayah))}</Note>
    </Margin>
  );
}

/** @param {Props & { isOpen: boolean }} props */
export function PageFoot({ page, em, isOpen }) {
  const t = useStringsOf(quranStrings);
  const isRead = use(Memorizing) === null && isOpen;
  const marks = page.marks.map(({ quarter }) => (quarter ? t.quarter(quarter) : t.mushaf.sajda));
  return (
    <Margin em={em}>
      <View style={styles.side}>{marks.length > 0 && <Note em={em}>{marks.join(' · ')}</Note>}</View>
      <Note em={em}>{t.number(page.number)}</Note>
      <View style={[styles.side, styles.end]}>{isRead && <PortionEnd page={page.number} />}</View>
    </Margin>
  );
}

const styles = StyleSheet.create({
  margin: { ...row, justifyContent: 'space-between' },
  side: { ...row, flex: 1 },
  end: { justifyContent: 'flex-end' },
});

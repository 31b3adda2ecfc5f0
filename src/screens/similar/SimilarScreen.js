import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../components/theme';
import { Message } from '../../components/ui/Message';
import { NotFound } from '../../components/ui/NotFound';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { Heading, Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { ayahId, parseAyahRef } from '../../utils/quran/rules/quran';
import { useComparison } from '../../utils/similar/hooks';
import { differingWords } from '../../utils/similar/rules/comparison';
import { similarStrings } from '../../utils/similar/strings';
import { ComparedAyah } from './ComparedAyah';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */
/** @typedef {import('../../utils/similar/sql').LookAlike} LookAlike */

/** @param {{ route: { params: import('../../navigation/routes').Routes['Similar'] & { with?: string } } }} props */
export function SimilarScreen({ route: { params } }) {
  const t = useStringsOf(similarStrings);
  const link = parseAyahRef(params.surah, params.ayah);
  if (link.ref) return <Similar key={JSON.stringify(params)} at={link.ref} firstId={params.with} />;
  return <NotFound title={t.notFound.ayah} help={link.problem === 'ayah' ? t.noSuchAyah(link.surah) : t.noSuchSurah} />;
}

/** @param {{ at: AyahRef, firstId?: string }} props */
function Similar({ at, firstId }) {
  const t = useStringsOf(similarStrings);
  return (
    <Screen title={t.title} subtitle={t.reference(at)} scrolls query={useComparison(at)}>
      {(found) => {
        if (!found) return <Message inline icon="book-open-outline" title={t.missing} help={t.missingHelp} />;
        if (found.others.length > 0) return <Comparison at={at} firstId={firstId} {...found} />;
        return <Message inline icon="book-open-outline" title={t.none} help={t.noneHelp} />;
      }}
    </Screen>
  );
}

/**
 * The ayah and one look-alike, each marked against the other, and then the rest, marked against the ayah.
 * @param {{ at: AyahRef, firstId?: string, others: LookAlike[], texts: Record<string, string> }} props
 */
function Comparison({ at, firstId, others, texts }) {
  const t = useStringsOf(similarStrings);
  const [chosenId, choose] = useState(firstId);
  const chosen = others.find((other) => ayahId(other) === chosenId) ?? others[0];
  const rest = others.filter((other) => other !== chosen);
  /** @type {(other: LookAlike, side?: 'own' | 'other') => import('react').ReactNode} */
  const draw = (other, side = 'other') => (
    <ComparedAyah
      key={side + ayahId(other)}
      at={side === 'own' ? at : other}
      texts={texts}
      marked={differingWords(other, side)}
      isIdentical={other.differences.length === 0}
    />
  );
  return (
    <View style={styles.column}>
      {rest.length > 0 && (
        <View style={styles.chooser}>
          <Text variant="label">{t.compareWith}</Text>
          <Segments
            label={t.compareWith}
            options={Object.fromEntries(others.map((other) => [ayahId(other), t.short(other)]))}
            value={ayahId(chosen)}
            onChange={choose}
          />
        </View>
      )}
      <Text variant="caption">{chosen.differences.length > 0 ? t.marked : t.identical}</Text>
      {draw(chosen, 'own')}
      {draw(chosen)}
      {rest.length > 0 && <Heading>{t.others}</Heading>}
      {rest.map((other) => draw(other))}
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: space.md, paddingTop: space.md }, chooser: { gap: space.xs } });

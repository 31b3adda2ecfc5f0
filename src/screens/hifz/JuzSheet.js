import { useState } from 'react';
import { View } from 'react-native';
import { layout, row, space } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { ErrorText } from '../../components/ui/Field';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useTodayKey } from '../../utils/core/hooks/useToday';
import { useHifzActions } from '../../utils/hifz/hooks';
import { juzRange, knows, pageRange } from '../../utils/hifz/rules/known';
import { knownPart, reciteParams } from '../../utils/hifz/rules/plan';
import { hifzStrings } from '../../utils/hifz/strings';
import { PageMarks } from './PageMarks';
import { Tile, Tiles, useColumns } from './Tiles';
import { useMarking } from './useMarking';

/** @typedef {import('../../utils/hifz/rules/map').MapPage} MapPage */

/** @type {(t: ReturnType<typeof hifzStrings>, page: MapPage) => string} The map's shape says only the first. */
const statesOf = ({ map: { states } }, { state, isDue, record }) =>
  [...new Set([states[state], isDue && states.due, record?.known.includes('0') && states.partial])]
    .filter(Boolean)
    .join('، ');

/**
 * A juz's pages, and then one of them.
 * @param {{ juz: number, pages: MapPage[], known: import('../../utils/hifz/rules/known').KnownPages, onClose: () => void }} props
 */
export function JuzSheet({ juz, pages, known, onClose }) {
  const t = useStringsOf(hifzStrings);
  const navigation = useAppNavigation();
  const { mark } = useHifzActions();
  const { failure, finish } = useMarking(onClose);
  const columns = Math.min(useColumns(52), 5);
  const [opened, setOpened] = useState(0);
  const chosen = pages.find(({ page }) => page === opened);
  const range = chosen ? pageRange(chosen.page) : juzRange(juz);
  const isKnown = knows(known, range);

  /** @param {'older' | 'new'} kind */
  function recite(kind) {
    onClose();
    const part = kind === 'older' ? knownPart(opened, chosen?.record?.known) : undefined;
    navigation.navigate('Recite', reciteParams({ kind, page: opened, range: part }));
  }
  function test() {
    onClose();
    navigation.navigate('Quiz', { pages: chosen ? String(opened) : `${pages[0].page}-${pages.at(-1)?.page}` });
  }

  return (
    <Sheet title={chosen ? t.page(opened) : t.juz(juz)} onClose={onClose}>
      {/* Each step replaces the whole body, so that the focus starts again at its top. */}
      <View key={opened} style={{ gap: space.md }}>
        <Text color="muted">{t.ayahSpan(range)}</Text>
        {chosen ? (
          <>
            <PageState chosen={chosen} />
            {isKnown && <Button icon="eye-off-outline" label={t.map.revise} onPress={() => recite('older')} />}
            {isKnown !== true && (
              <Button kind={isKnown ? 'outlined' : 'filled'} label={t.map.learn} onPress={() => recite('new')} />
            )}
          </>
        ) : (
          <Tiles columns={columns}>
            {pages.map((one) => (
              <Tile
                key={one.page}
                testID={`hifz-page-${one.page}`}
                aria-label={`${t.page(one.page)}، ${statesOf(t, one)}`}
                onPress={() => setOpened(one.page)}
              >
                <Text variant="strong">{t.number(one.page)}</Text>
                <PageMarks states={[one.state]} width={18} />
              </Tile>
            ))}
          </Tiles>
        )}
        {failure !== '' && <ErrorText>{failure}</ErrorText>}
        <View style={layout.buttons}>
          {isKnown !== true && (
            <Button
              grow
              kind="outlined"
              label={t.marking.add}
              onPress={() => finish(mark(range, true), t.marking.added)}
            />
          )}
          <Button grow kind="outlined" label={chosen ? t.map.testPage : t.map.testJuz} onPress={test} />
          {isKnown && (
            <Button
              grow
              kind="danger"
              label={t.marking.remove}
              onPress={() => finish(mark(range, false), t.marking.removed)}
            />
          )}
        </View>
        {chosen && <Button kind="plain" icon="arrow-right" label={t.map.backTo(juz)} onPress={() => setOpened(0)} />}
      </View>
    </Sheet>
  );
}

/** @param {{ chosen: MapPage }} props */
function PageState({ chosen }) {
  const t = useStringsOf(hifzStrings);
  const today = useTodayKey();
  return (
    <View accessible style={[row, { gap: space.md }]}>
      <PageMarks states={[chosen.state]} width={28} />
      <View style={layout.fill}>
        <Text variant="strong">{statesOf(t, chosen)}</Text>
        {chosen.record && <Text variant="caption">{t.map.lastRevision(chosen.record, today)}</Text>}
      </View>
    </View>
  );
}

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { row, space } from '../../components/theme';
import { IconButton } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { useTodayKey } from '../../utils/core/hooks/useToday';
import { useHifzPages } from '../../utils/hifz/hooks';
import { knownPagesOf } from '../../utils/hifz/rules/known';
import { countOf, mapOf, STATES } from '../../utils/hifz/rules/map';
import { hifzStrings } from '../../utils/hifz/strings';
import { JuzSheet } from './JuzSheet';
import { MarkSheet } from './MarkSheet';
import { PageMarks } from './PageMarks';
import { Tile, Tiles, useLineWidth } from './Tiles';

/** @typedef {import('../../utils/hifz/rules/record').PageRecord} PageRecord */

export function HifzMapScreen() {
  const t = useStringsOf(hifzStrings);
  const [isMarking, setMarking] = useState(false);
  const mark = <IconButton icon="playlist-edit" label={t.marking.title} onPress={() => setMarking(true)} />;
  return (
    <Screen title={t.map.title} actions={mark} query={useHifzPages()} scrolls>
      {(records) => (
        <>
          <PageMap records={records} />
          {isMarking && <MarkSheet records={records} onClose={() => setMarking(false)} />}
        </>
      )}
    </Screen>
  );
}

/** A juz is one button, whose sheet has a button for each page. @param {{ records: PageRecord[] }} props */
function PageMap({ records }) {
  const t = useStringsOf(hifzStrings);
  const today = useTodayKey();
  const juzs = mapOf(records, useSetting('hifz'), today);
  const line = useLineWidth();
  const [opened, setOpened] = useState(0);
  const columns = line > 500 ? 6 : 5;
  const all = juzs.flat();
  return (
    <View style={styles.page}>
      <View testID="hifz-legend" style={styles.legend}>
        {STATES.map((state) => (
          <View key={state} accessible style={styles.key}>
            <PageMarks states={[state]} width={16} />
            <Text variant="caption" color="ink">{`${t.map.states[state]}: ${t.number(countOf(all, state))}`}</Text>
          </View>
        ))}
      </View>
      <Tiles columns={columns}>
        {juzs.map((pages, index) => (
          <JuzTile key={index} juz={index + 1} pages={pages} width={0.88 * (line / columns - 5)} onOpen={setOpened} />
        ))}
      </Tiles>
      <Text variant="caption" center>
        {t.map.help}
      </Text>
      {opened > 0 && (
        <JuzSheet juz={opened} pages={juzs[opened - 1]} known={knownPagesOf(records)} onClose={() => setOpened(0)} />
      )}
    </View>
  );
}

/** @param {{ juz: number, pages: import('../../utils/hifz/rules/map').MapPage[], width: number, onOpen: (juz: number) => void }} props */
function JuzTile({ juz, pages, width, onOpen }) {
  const t = useStringsOf(hifzStrings);
  const counts = STATES.filter((state) => countOf(pages, state) > 0).map(
    (state) => `${t.map.states[state]}: ${t.number(countOf(pages, state))}`,
  );
  return (
    <Tile
      fromTop
      testID={`hifz-juz-${juz}`}
      aria-label={[t.juz(juz), ...counts].join('، ')}
      onPress={() => onOpen(juz)}
    >
      <Text variant="overline">{t.number(juz)}</Text>
      <PageMarks states={pages.map(({ state }) => state)} width={width} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.md, paddingTop: space.md },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
  key: { ...row, gap: space.xs },
});

import { useDeferredValue, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { layout } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { ErrorText } from '../../components/ui/Field';
import { FilterBox } from '../../components/ui/FilterBox';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { NumberField, numberIn } from '../../components/ui/NumberField';
import { Segments } from '../../components/ui/Segments';
import { Sheet } from '../../components/ui/Sheet';
import { AlertText, Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useHifzActions } from '../../utils/hifz/hooks';
import {
  juzRange,
  knownPagesOf,
  knows,
  LAST_PAGE,
  pageRange,
  surahRange,
  withMark,
} from '../../utils/hifz/rules/known';
import { hifzStrings } from '../../utils/hifz/strings';
import { JUZ_STARTS } from '../../utils/quran/rules/quran';
import { filterSurahs } from '../../utils/quran/rules/surahFilter';
import { Tile, Tiles, useColumns } from './Tiles';
import { useMarking } from './useMarking';

/** @typedef {import('../../utils/hifz/rules/known').AyahRange} AyahRange */
/** @typedef {import('../../utils/hifz/rules/known').KnownPages} KnownPages */
/** @typedef {(range: AyahRange, isKnown: boolean) => void} Mark */
/** @typedef {{ known: KnownPages, onMark: Mark }} Choosing */

const PAGES = { min: 1, max: LAST_PAGE };
const SCREENFUL = 10;
const BOXES = /** @type {const} */ ({ true: 'check-circle', mixed: 'minus-circle-outline', false: 'circle-outline' });

/**
 * Ticks what is memorized. The ticks are saved together, so that one undo takes them all back.
 * @param {{ records: import('../../utils/hifz/rules/record').PageRecord[], onClose: () => void }} props
 */
export function MarkSheet({ records, onClose }) {
  const { marking: t, discard } = useStringsOf(hifzStrings);
  const { markPages } = useHifzActions();
  const { failure, finish } = useMarking(onClose);
  const [unit, setUnit] = useState(/** @type {keyof typeof t.units} */ ('juz'));
  const [ticked, setTicked] = useState(/** @type {KnownPages | null} */ (null));
  const [isLeaving, setLeaving] = useState(false);
  const known = ticked ?? knownPagesOf(records);
  /** @type {Mark} */
  function tick(range, isKnown) {
    setTicked(withMark(known, range, isKnown));
    setLeaving(false);
  }
  /** @type {Mark} */
  const markNow = (range, isKnown) => finish(markPages(withMark(known, range, isKnown)), isKnown ? t.added : t.removed);
  const save = () => finish(markPages(known), t.changed);

  return (
    <Sheet title={t.title} onClose={ticked && !isLeaving ? () => setLeaving(true) : onClose}>
      {isLeaving && (
        <>
          <AlertText variant="strong">{t.discardQuestion}</AlertText>
          <View style={layout.buttons}>
            <Button grow label={t.save} onPress={save} />
            <Button grow kind="danger" label={discard} onPress={onClose} />
          </View>
        </>
      )}
      <Segments label={t.unit} options={t.units} value={unit} onChange={setUnit} />
      {unit === 'juz' && <Juzs known={known} onMark={tick} />}
      {unit === 'surah' && <Surahs known={known} onMark={tick} />}
      {unit === 'page' && <PageForm onMark={markNow} />}
      {failure !== '' && <ErrorText>{failure}</ErrorText>}
      {unit !== 'page' && !isLeaving && <Button label={t.save} disabled={!ticked} onPress={save} />}
    </Sheet>
  );
}

/** @param {Choosing & { title: string, range: AyahRange }} props */
function CheckRow({ title, range, known, onMark }) {
  const isKnown = knows(known, range);
  return (
    <ListRow
      role="checkbox"
      aria-checked={isKnown}
      title={title}
      icon={BOXES[`${isKnown}`]}
      onPress={() => onMark(range, isKnown !== true)}
    />
  );
}

/** @param {Choosing} props */
function Juzs({ known, onMark }) {
  const t = useStringsOf(hifzStrings);
  const columns = Math.max(Math.min(useColumns(52), 6), 5);
  return (
    <>
      <Tiles columns={columns}>
        {JUZ_STARTS.map((_, index) => {
          const range = juzRange(index + 1);
          const isKnown = knows(known, range);
          return (
            <Tile
              key={index}
              role="checkbox"
              aria-checked={isKnown}
              aria-label={t.juz(index + 1)}
              ground={isKnown === true ? 'accent' : isKnown ? 'tint' : undefined}
              onPress={() => onMark(range, isKnown !== true)}
            >
              <Text variant="strong" color={isKnown === true ? 'onAccent' : 'ink'}>
                {t.number(index + 1)}
              </Text>
              {isKnown && (
                <Icon
                  name={isKnown === true ? 'check' : 'minus'}
                  size={12}
                  color={isKnown === true ? 'onAccent' : 'ink'}
                />
              )}
            </Tile>
          );
        })}
      </Tiles>
      <CheckRow title={t.marking.all} range={pageRange(1, LAST_PAGE)} known={known} onMark={onMark} />
    </>
  );
}

/** @param {Choosing} props */
function Surahs(props) {
  const t = useStringsOf(hifzStrings);
  const { height } = useWindowDimensions();
  const [filter, setFilter] = useState('');
  // The rows below the screen follow later.
  const surahs = filterSurahs(filter).slice(0, useDeferredValue(Infinity, SCREENFUL));
  return (
    <>
      <FilterBox label={t.index.filter} value={filter} onChange={setFilter} />
      {/* It scrolls by itself, so that the button below it stays in view. */}
      <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" style={{ height: 0.4 * height }}>
        {surahs.map(({ number, name }) => (
          <CheckRow key={number} title={`${t.number(number)}  ${name}`} range={surahRange(number)} {...props} />
        ))}
        {surahs.length === 0 && <AlertText color="muted">{t.index.noMatch}</AlertText>}
      </ScrollView>
    </>
  );
}

/** @param {{ onMark: Mark }} props */
function PageForm({ onMark }) {
  const { marking: t, number, ayahSpan } = useStringsOf(hifzStrings);
  const [from, setFrom] = useState(number(1));
  // It follows the first page until it is typed in.
  const [to, setTo] = useState(/** @type {string | null} */ (null));
  const [first, last] = [numberIn(from, PAGES), numberIn(to ?? from, PAGES)];
  const range = first && last && first <= last ? pageRange(first, last) : null;
  return (
    <>
      <NumberField label={t.from} range={PAGES} value={from} onChangeText={setFrom} />
      <NumberField
        label={t.to}
        range={PAGES}
        value={to ?? from}
        onChangeText={setTo}
        hint={range ? ayahSpan(range) : undefined}
        error={first && !range ? t.reversed : undefined}
      />
      <View style={layout.buttons}>
        <Button grow label={t.add} disabled={!range} onPress={() => range && onMark(range, true)} />
        <Button grow kind="danger" label={t.remove} disabled={!range} onPress={() => range && onMark(range, false)} />
      </View>
    </>
  );
}

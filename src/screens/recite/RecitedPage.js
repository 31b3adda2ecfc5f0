import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrillSheet } from '../../components/audio/DrillSheet';
import { IconButton } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { UnseenStatus } from '../../components/ui/UnseenStatus';
import { useIsDrillSilent } from '../../utils/audio/hooks/player';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStringsOf } from '../../utils/core/hooks/services';
import { holds } from '../../utils/hifz/rules/known';
import { readerParams } from '../../utils/quran/hooks';
import { pageAt } from '../../utils/quran/rules/page';
import { ayahId, isSameAyah } from '../../utils/quran/rules/quran';
import { useMarks } from '../../utils/recite/hooks';
import { portionOf } from '../../utils/recite/rules/portion';
import { reciteStrings } from '../../utils/recite/strings';
import { ChosenAyah } from '../page/AyahRun';
import { Memorizing } from '../page/memorizing';
import { Spread } from '../page/Spread';
import { useFit } from '../page/useFit';
import { HidingContext } from '../reader/hiddenAyahs';
import { Announcer } from './Announcer';
import { BARS_HEIGHT, ReciteBar } from './ReciteBar';
import { OptionsSheet, SlipsSheet } from './sheets';
import { useStages } from './useStages';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */
/** @typedef {import('./ReciteScreen').Link} Link */

/**
 * @param {{
 *   mushaf: import('../../utils/quran/rules/page').Mushaf, number: number, link: Link,
 *   stored: import('../../utils/recite/hooks').Stored, firstWords: import('./useStages').Choice,
 * }} props Another link starts it afresh.
 */
export function RecitedPage({ mushaf, number, link, stored, firstWords }) {
  const t = useStringsOf(reciteStrings);
  const navigation = useAppNavigation();
  const [page] = useState(() => pageAt(mushaf, number));
  const [portion] = useState(() => portionOf(page, link));
  const stages = useStages(number, portion, link.mode, stored.memorized, firstWords);
  const { recital, stage, mode } = stages;
  const { marks, lookAlikes, toggleSlip } = useMarks(page, stored.slips);
  const [sheet, setSheet] = useState(/** @type {AyahRef | 'drill' | 'options' | null} */ (null));
  const closeSheet = () => setSheet(null);
  const isSilent = useIsDrillSilent();

  const markSlip = useEffectEvent((/** @type {import('../../utils/recite/rules/reveal').WordRef} */ word) =>
    recital.steps.emit({ kind: toggleSlip(word) ? 'slipped' : 'notSlipped', words: [word] }),
  );
  useEffect(() => recital.slipTaps.subscribe((word) => markSlip(word)), [recital]);

  const hasBegun = useSyncExternalStore(recital.subscribe, () => recital.get().last !== undefined);
  const lookAlike = useSyncExternalStore(recital.subscribe, () => {
    const next = recital.next();
    return lookAlikes.find((ayah) =>
      stage === 'study' ? holds(portion.range, ayah) : next && isSameAyah(ayah, next.ayah),
    );
  });
  // Only this is spoken, so that a screen reader never talks over a drill or a revealed word.
  const stageHint = stage === 'done' ? t.hints.done(stored.progress.left) : t.hints[stage];
  function hint() {
    if (stage === 'done' || stage === 'rate') return stageHint;
    if (isSilent) return t.hints.yourTurn;
    if (lookAlike) return t.hints.lookAlike(lookAlike.ayah);
    return stage === 'recite' && hasBegun ? t.hints.slips : stageHint;
  }

  /** @param {Partial<Link>} changes */
  const open = (changes) => navigation.setParams({ from: undefined, to: undefined, mode, ...changes });
  const next = portion.runsOn ? { ...link, page: String(number + 1), mode } : stored.progress.next;
  const actions = (
    <>
      {lookAlike && (
        <IconButton
          icon="compare-horizontal"
          color="gold"
          label={t.lookAlikesOf(lookAlike.ayah)}
          to={['Similar', readerParams(lookAlike)]}
        />
      )}
      <IconButton icon="dots-vertical" label={t.options.title} onPress={() => setSheet('options')} />
    </>
  );
  const footer = (
    <ReciteBar
      stages={stages}
      gradeToday={stored.gradeToday}
      nextPage={next && Number(next.page)}
      onNext={() => (next ? open(next) : navigation.popTo('Hifz'))}
      onListen={() => setSheet('drill')}
    />
  );
  return (
    <Screen title={t.page(number)} subtitle={hint()} actions={actions} footer={footer}>
      <HidingContext value={recital}>
        <Memorizing value={{ portion, marks }}>
          <Page mushaf={mushaf} number={number} onOpenAyah={setSheet} />
        </Memorizing>
      </HidingContext>
      <Announcer recital={recital} page={page} lookAlikes={lookAlikes} />
      <UnseenStatus>{stageHint}</UnseenStatus>
      {sheet === 'drill' && <DrillSheet {...portion.range} onClose={closeSheet} />}
      {sheet === 'options' && (
        <OptionsSheet mode={mode} link={link} isPart={portion.others.length > 0} onOpen={open} onClose={closeSheet} />
      )}
      {typeof sheet === 'object' && sheet && (
        <SlipsSheet
          ayah={sheet}
          page={page}
          portion={portion}
          recital={recital}
          marks={marks}
          onOpen={open}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const doNothing = () => {};

/**
 * One page, even where two would fit, since its neighbour could give the next words away.
 * @param {{ mushaf: import('../../utils/quran/rules/page').Mushaf, number: number, onOpenAyah: (ayah: AyahRef) => void }} props
 */
function Page({ mushaf, number, onOpenAyah }) {
  const { em, scrolls, onLayout } = useFit(BARS_HEIGHT);
  const [pointedAt, pointAt] = useState(/** @type {AyahRef | null} */ (null));
  const [drawnPages] = useState(() => /** @type {Set<number>} */ (new Set()));
  return (
    <View onLayout={onLayout} style={styles.book}>
      <ChosenAyah value={pointedAt && ayahId(pointedAt)}>
        <Spread
          isInSight
          isOpen
          mushaf={mushaf}
          index={number - 1}
          pagesAcross={1}
          em={em}
          scrolls={scrolls}
          drawnPages={drawnPages}
          onOpenAyah={onOpenAyah}
          onPointAt={pointAt}
          onTap={doNothing}
        />
      </ChosenAyah>
    </View>
  );
}

const styles = StyleSheet.create({ book: { flex: 1, overflow: 'hidden', userSelect: 'none' } });

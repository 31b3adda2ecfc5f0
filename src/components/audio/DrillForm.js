import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useListeningChoices } from '../../utils/audio/hooks/ayah';
import { useDrillRecitation } from '../../utils/audio/hooks/drill';
import { usePlayer } from '../../utils/audio/hooks/player';
import {
  ayahAtPlace,
  beginDrill,
  placeOf,
  PLACES,
  wholePages,
  wholeSurahs,
  withNextPage,
} from '../../utils/audio/rules/drill';
import { DRILL_COUNTS } from '../../utils/audio/rules/drillSettings';
import { DEFAULT_RECORDING_ID } from '../../utils/audio/rules/track';
import { drillStrings } from '../../utils/audio/strings/drill';
import { playerStrings } from '../../utils/audio/strings/player';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useSettingState } from '../settings/useSettingState';
import { layout, row, space } from '../theme';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/Field';
import { Segments } from '../ui/Segments';
import { Stepper } from '../ui/Stepper';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { ReciterRow } from './ReciterRow';
import { UnfinishedDrill } from './UnfinishedDrill';

/** @typedef {import('../../utils/audio/rules/drill').AyahRange} AyahRange */

/** @param {AyahRange & { onDone: () => void }} props The range that it opens with. */
export function DrillForm({ from, to, onDone }) {
  const t = useStringsOf(drillStrings);
  const { noCatalog } = useStringsOf(playerStrings);
  const player = usePlayer();
  const [range, setRange] = useState({ from, to });
  const [settings, setSettings] = useSettingState('drill');
  const { recordingId, prefer } = useListeningChoices();
  const { found, error, isOnline } = useDrillRecitation(recordingId, range);
  const track = found?.queue[0];
  const mode = settings.isCumulative ? 'cumulative' : 'single';
  const change = (/** @type {Partial<typeof settings>} */ part) => setSettings({ ...settings, ...part });

  function start() {
    const drill = beginDrill({ ...range, ...settings });
    if (found) player.play(found.queue[0], { queue: found.recording, drill });
    onDone();
  }

  return (
    <>
      <UnfinishedDrill onResume={onDone} />
      <Range range={range} onChange={setRange} />
      <Segments
        label={t.mode}
        options={t.modes}
        value={mode}
        onChange={(chosen) => change({ isCumulative: chosen === 'cumulative' })}
      />
      {settings.isCumulative && <Text variant="caption">{t.cumulativeHelp}</Text>}
      <Count label={t.times[mode]} value={settings.times} onChange={(times) => change({ times })} />
      <Count label={t.rounds} detail={t.roundsHelp} value={settings.rounds} onChange={(rounds) => change({ rounds })} />
      <View>
        <SwitchRow
          title={t.silence[mode]}
          detail={t.silenceHelp}
          isOn={settings.hasSilence}
          onChange={(hasSilence) => change({ hasSilence })}
        />
        {settings.rounds > 1 && (
          <SwitchRow
            title={t.roundSilence}
            detail={t.roundSilenceHelp}
            isOn={settings.hasRoundSilence}
            onChange={(hasRoundSilence) => change({ hasRoundSilence })}
          />
        )}
        <ReciterRow forDrill surah={range.from.surah} track={track} onChoose={(id) => prefer('recording', id)} />
      </View>
      {found?.isStandIn && <Text variant="caption">{t.standIn}</Text>}
      {(error || found === null) && <ErrorText>{error || isOnline ? noCatalog : t.offline}</ErrorText>}
      {found?.isTimed === false && <ErrorText>{t.untimed}</ErrorText>}
      {found?.isTimed === false && isOnline && track?.collectionId !== DEFAULT_RECORDING_ID && (
        <Button kind="outlined" label={t.byDefault} onPress={() => prefer('recording', DEFAULT_RECORDING_ID)} />
      )}
      <Button icon="repeat" label={t.start} disabled={!found?.isTimed} onPress={start} />
    </>
  );
}

/** Either end steps on into the next surah, and pushes the other along. @param {{ range: AyahRange, onChange: (range: AyahRange) => void }} props */
function Range({ range, onChange }) {
  const t = useStringsOf(drillStrings);
  const [first, last] = [range.from, range.to].map(placeOf);
  const longer = withNextPage(range);
  /** @type {(from: number, to: number) => void} */
  const move = (from, to) => onChange({ from: ayahAtPlace(from), to: ayahAtPlace(to) });
  return (
    <>
      <Count
        label={t.from}
        detail={t.whereIs(range.from)}
        value={first}
        shown={range.from.ayah}
        range={PLACES}
        onChange={(place) => move(place, Math.max(place, last))}
      />
      <Count
        label={t.to}
        detail={t.whereIs(range.to)}
        value={last}
        shown={range.to.ayah}
        range={PLACES}
        onChange={(place) => move(Math.min(first, place), place)}
      />
      <View style={layout.buttons}>
        <Button
          grow
          kind="outlined"
          label={longer ? t.nextPage : t.wholePage}
          onPress={() => onChange(longer ?? wholePages(range))}
        />
        <Button grow kind="outlined" label={t.wholeSurah} onPress={() => onChange(wholeSurahs(range))} />
      </View>
    </>
  );
}

/**
 * @param {{
 *   label: string, detail?: string, value: number, shown?: number, range?: typeof PLACES, onChange: (value: number) => void,
 * }} props
 */
function Count({ label, detail, value, shown, range = DRILL_COUNTS, onChange }) {
  const t = useStringsOf(drillStrings);
  return (
    <View style={styles.count}>
      <View style={layout.stretch}>
        <Text>{label}</Text>
        {detail && <Text variant="caption">{detail}</Text>}
      </View>
      <Stepper
        value={value}
        shown={t.number(shown ?? value)}
        range={range}
        lessLabel={t.less(label)}
        moreLabel={t.more(label)}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ count: { ...row, flexWrap: 'wrap', columnGap: space.md } });

import { StyleSheet, View } from 'react-native';
import { useSettingState } from '../../components/settings/useSettingState';
import { space } from '../../components/theme';
import { GroupLabel } from '../../components/ui/GroupLabel';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { Stepper } from '../../components/ui/Stepper';
import { LiveText, Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useTodayKey } from '../../utils/core/hooks/useToday';
import { useHifzPages } from '../../utils/hifz/hooks';
import { knownPagesOf } from '../../utils/hifz/rules/known';
import { planDay } from '../../utils/hifz/rules/plan';
import { nextPortion } from '../../utils/hifz/rules/portion';
import { DAILY_LIMITS, LONGEST_GAPS, PORTIONS } from '../../utils/hifz/rules/settings';
import { hifzStrings } from '../../utils/hifz/strings';
import { Advice } from './Advice';

export function HifzSettingsScreen() {
  const t = useStringsOf(hifzStrings);
  return (
    <Screen title={t.plan.title} query={useHifzPages()} scrolls>
      {(records) => <PlanForm records={records} />}
    </Screen>
  );
}

/** @param {{ records: import('../../utils/hifz/rules/record').PageRecord[] }} props */
function PlanForm({ records }) {
  const { plan: t, pages, ayahSpan } = useStringsOf(hifzStrings);
  const today = useTodayKey();
  const [settings, setSettings] = useSettingState('hifz');
  const change = (/** @type {Partial<typeof settings>} */ changed) => setSettings({ ...settings, ...changed });
  const next = nextPortion(knownPagesOf(records), settings);
  return (
    <View style={styles.page}>
      <GroupLabel>{t.portion}</GroupLabel>
      <Segments
        label={t.portion}
        options={t.shortPortions}
        spoken={t.portions}
        value={String(PORTIONS.indexOf(settings.portion))}
        onChange={(index) => change({ portion: PORTIONS[Number(index)] })}
      />
      {settings.portion > 0 && (
        <Segments
          label={t.direction}
          options={t.directions}
          value={settings.direction}
          onChange={(direction) => change({ direction })}
        />
      )}
      {next.length > 0 && <LiveText variant="caption">{t.next(next.map(ayahSpan))}</LiveText>}

      <GroupLabel>{t.limit}</GroupLabel>
      <Text variant="caption">{t.limitHelp}</Text>
      <Segments
        label={t.limit}
        options={t.limits}
        value={String(settings.dailyLimit)}
        onChange={(limit) => change({ dailyLimit: Number(limit) })}
      />
      <Stepper
        value={settings.dailyLimit}
        shown={pages(settings.dailyLimit)}
        range={DAILY_LIMITS}
        lessLabel={t.fewerPages}
        moreLabel={t.morePages}
        onChange={(dailyLimit) => change({ dailyLimit })}
      />

      <GroupLabel>{t.gap}</GroupLabel>
      <Text variant="caption">{t.gapHelp}</Text>
      <Stepper
        value={settings.longestGap}
        shown={t.days(settings.longestGap)}
        range={LONGEST_GAPS}
        lessLabel={t.fewerDays}
        moreLabel={t.moreDays}
        onChange={(longestGap) => change({ longestGap })}
      />
      <Advice plan={planDay(records, settings, today)} />
    </View>
  );
}

const styles = StyleSheet.create({ page: { gap: space.sm } });

import { useState } from 'react';
import { View } from 'react-native';
import { layout, row, ruled, space, themedStyles } from '../../components/theme';
import { GroupLabel } from '../../components/ui/GroupLabel';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { Sheet } from '../../components/ui/Sheet';
import { Stepper } from '../../components/ui/Stepper';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { useChangePrayer, useMinute } from '../../utils/prayer/hooks';
import { METHOD_IDS, methodOf } from '../../utils/prayer/rules/methods';
import { ADJUSTMENTS, TIMES } from '../../utils/prayer/rules/settings';
import { prayersAround } from '../../utils/prayer/rules/times';
import { prayerScreenStrings } from '../../utils/prayer/strings/screens';

export function PrayerSettingsScreen() {
  const styles = useStyles();
  const { settings: t, ...shared } = useStringsOf(prayerScreenStrings);
  const prayer = useSetting('prayer');
  const hijriOffset = useSetting('hijriOffset');
  const change = useChangePrayer();
  const [isChoosing, setChoosing] = useState(false);
  const times = prayersAround(useMinute(), { prayer, hijriOffset })?.times;
  const method = methodOf(prayer);
  return (
    <Screen title={t.title} scrolls>
      <ListRow icon="map-marker-outline" title={t.city} detail={prayer.city?.name ?? t.none} to="City" />
      <ListRow
        icon="sun-angle-outline"
        title={t.method}
        detail={shared.methodName(method) + (prayer.method ? '' : ` (${t.byCountry})`)}
        trailing={<Icon name="chevron-down" color="muted" />}
        onPress={() => setChoosing(true)}
      />
      <View style={styles.group}>
        <GroupLabel>{t.asr}</GroupLabel>
        <Segments label={t.asr} options={t.asrSchools} value={prayer.asr} onChange={(asr) => change({ asr })} />
        <Text variant="caption">{t.asrHelp[prayer.asr]}</Text>
      </View>
      <GroupLabel>{t.adjustments}</GroupLabel>
      <Text variant="caption">{t.adjustmentsHelp}</Text>
      {TIMES.map((name) => (
        <View key={name} style={styles.adjustment}>
          <View accessible style={layout.stretch}>
            <Text>{shared.name(name)}</Text>
            {times && prayer.city && <Text variant="caption">{shared.clock(times[name], prayer.city.zone)}</Text>}
          </View>
          <View style={styles.stepper}>
            <Stepper
              value={prayer.adjustments[name]}
              shown={t.adjustment(prayer.adjustments[name])}
              range={ADJUSTMENTS}
              lessLabel={t.earlier(shared.name(name))}
              moreLabel={t.later(shared.name(name))}
              onChange={(minutes) => change({ adjustments: { ...prayer.adjustments, [name]: minutes } })}
            />
          </View>
        </View>
      ))}
      <View style={styles.group}>
        <GroupLabel>{t.highLatitude}</GroupLabel>
        {method === 'moonsighting' ? (
          <Text variant="caption">{t.ownRule}</Text>
        ) : (
          <>
            <Segments
              label={t.highLatitude}
              options={t.nightRules}
              value={prayer.highLatitude}
              onChange={(highLatitude) => change({ highLatitude })}
            />
            <Text variant="caption">{`${t.nightRuleHelp[prayer.highLatitude]} ${t.onlyHigh}`}</Text>
          </>
        )}
      </View>
      <SwitchRow
        title={t.turnsAtMaghrib}
        detail={t.turnsAtMaghribHelp}
        isOn={prayer.hijriTurnsAtMaghrib}
        onChange={(hijriTurnsAtMaghrib) => change({ hijriTurnsAtMaghrib })}
      />
      {isChoosing && <MethodSheet onClose={() => setChoosing(false)} />}
    </Screen>
  );
}

/** @param {{ onClose: () => void }} props */
function MethodSheet({ onClose }) {
  const t = useStringsOf(prayerScreenStrings);
  const prayer = useSetting('prayer');
  const change = useChangePrayer();
  return (
    <Sheet title={t.settings.method} onClose={onClose}>
      <View role="radiogroup" aria-label={t.settings.method}>
        {[null, ...METHOD_IDS].map((method) => (
          <ListRow
            key={method}
            role="radio"
            aria-checked={method === prayer.method}
            icon={method === prayer.method ? 'radiobox-marked' : 'radiobox-blank'}
            title={method ? t.methodName(method) : t.settings.byCountry}
            detail={method ? t.methodSummary(method) : t.methodName(methodOf({ ...prayer, method }))}
            onPress={() => {
              change({ method });
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { gap: space.sm, paddingBottom: space.md, ...ruled(colors) },
  adjustment: { ...row, flexWrap: 'wrap', gap: space.sm, paddingVertical: space.sm, ...ruled(colors) },
  stepper: { minWidth: 184 },
}));

import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../components/theme';
import { allowsAds } from '../utils/ads/rules';
import { createAds, isAudioOn } from '../utils/ads/service';
import { usePlayback } from '../utils/audio/hooks/player';
import { useService, useServices, useStore } from '../utils/core/hooks/services';
import { Banner } from '../utils/platform/ads';

/** @param {{ place: import('../utils/ads/rules').Place, isAboveTabs: boolean }} props */
export function Ads({ place, isAboveTabs }) {
  const ads = useService(createAds);
  const { bottom } = useSafeAreaInsets();
  useFocusEffect(useCallback(() => ads.visit(place), [ads, place]));
  return useIsFocused() && allowsAds(place) ? <AdBanner bottomInset={isAboveTabs ? 0 : bottom} /> : null;
}

/** @param {{ bottomInset: number }} props */
function AdBanner({ bottomInset }) {
  const styles = useStyles();
  const { country } = useServices();
  const { isGiven } = useStore(useService(createAds).consent);
  const isListening = usePlayback(isAudioOn);
  const [failed, setFailed] = useState(false);
  if (!isGiven || isListening || failed) return null;
  return (
    <View style={[styles.slot, { paddingBottom: bottomInset }]}>
      <Banner country={country()} onFailed={() => setFailed(true)} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({ slot: { alignItems: 'center', backgroundColor: colors.paper } }));

import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../components/theme';
import { useAds } from '../utils/ads/hooks';
import { allowsAds } from '../utils/ads/rules';
import { usePlayback } from '../utils/audio/hooks/player';
import { wantsSound } from '../utils/audio/nowPlaying';
import { useServices, useStore } from '../utils/core/hooks/services';
import { Banner } from '../utils/platform/ads';

/** @param {{ place: import('../utils/ads/rules').Place, isAboveTabs: boolean }} props */
export function Ads({ place, isAboveTabs }) {
  const ads = useAds();
  const { bottom } = useSafeAreaInsets();
  useFocusEffect(() => ads.visit(place));
  return useIsFocused() && allowsAds(place) ? <AdBanner bottomInset={isAboveTabs ? 0 : bottom} /> : null;
}

/** @param {{ bottomInset: number }} props */
function AdBanner({ bottomInset }) {
  const styles = useStyles();
  const { country } = useServices();
  const { isGiven } = useStore(useAds().consent);
  const isListening = usePlayback((playback) => wantsSound(playback?.status));
  const [failed, setFailed] = useState(false);
  if (!isGiven || isListening || failed) return null;
  return (
    <View style={[styles.slot, { paddingBottom: bottomInset }]}>
      <Banner country={country()} onFailed={() => setFailed(true)} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({ slot: { alignItems: 'center', backgroundColor: colors.paper } }));

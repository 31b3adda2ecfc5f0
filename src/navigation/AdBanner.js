import { useState } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../components/theme';
import { usePlayback } from '../utils/hooks/player';
import { useService, useServices, useStore } from '../utils/hooks/services';
import { Banner } from '../utils/platform/ads';
import { createAds, isAudioOn } from '../utils/services/ads';

/** @param {{ bottomInset: number }} props */
export function AdBanner({ bottomInset }) {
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

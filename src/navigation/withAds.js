import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { allowsAds } from '../utils/domain/adPolicy';
import { useService } from '../utils/hooks/services';
import { hasAds } from '../utils/platform/ads';
import { createAds } from '../utils/services/ads';
import { AdBanner } from './AdBanner';

/** @typedef {{ route: import('../utils/domain/adPolicy').Place, children: import('react').ReactElement }} Layout */

/**
 * A navigator's `screenLayout`. Every ad comes through here, so no screen can show one by itself.
 * @param {{ isAboveTabs: boolean }} where
 */
export const withAds = ({ isAboveTabs }) =>
  function layout(/** @type {Layout} */ { route, children }) {
    if (!hasAds || route.name === 'Tabs') return children;
    return (
      <>
        {children}
        <Ads place={route} isAboveTabs={isAboveTabs} />
      </>
    );
  };

/** @param {{ place: Layout['route'], isAboveTabs: boolean }} props */
function Ads({ place, isAboveTabs }) {
  const ads = useService(createAds);
  const { bottom } = useSafeAreaInsets();
  useFocusEffect(useCallback(() => ads.visit(place), [ads, place]));
  return useIsFocused() && allowsAds(place) ? <AdBanner bottomInset={isAboveTabs ? 0 : bottom} /> : null;
}

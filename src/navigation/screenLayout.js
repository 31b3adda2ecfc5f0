import { useNavigation } from '@react-navigation/native';
import { use, useDeferredValue } from 'react';
import { SchemeContext } from '../components/theme';
import { hasAds } from '../utils/platform/ads';
import { Ads } from './Ads';
import { FaultBoundary } from './FaultBoundary';

/** @typedef {{ route: import('../utils/ads/rules').Place, children: import('react').ReactElement }} Layout */

/**
 * What a navigator puts around each screen. Every ad comes through here, so no screen can show one by itself.
 * @param {{ isAboveTabs: boolean }} where
 */
export const screenLayout = ({ isAboveTabs }) =>
  function layout(/** @type {Layout} */ { route, children }) {
    return (
      <FaultBoundary>
        {isAboveTabs ? <RecolouredInTurn>{children}</RecolouredInTurn> : children}
        {hasAds && route.name !== 'Tabs' && <Ads place={route} isAboveTabs={isAboveTabs} />}
      </FaultBoundary>
    );
  };

/** @param {import('react').PropsWithChildren} props A new theme reaches the covered tabs after the one in front. */
function RecolouredInTurn({ children }) {
  const scheme = use(SchemeContext);
  const lagging = useDeferredValue(scheme);
  return <SchemeContext value={useNavigation().isFocused() ? scheme : lagging}>{children}</SchemeContext>;
}

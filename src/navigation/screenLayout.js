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
        {children}
        {hasAds && route.name !== 'Tabs' && <Ads place={route} isAboveTabs={isAboveTabs} />}
      </FaultBoundary>
    );
  };

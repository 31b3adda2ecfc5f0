import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { IconButton } from '../../components/ui/Button';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { routeTo } from '../../utils/quran/hooks';
import { quranStrings } from '../../utils/quran/strings';

/** @typedef {import('../../utils/settings/rules/settings').View} View */

const ICONS = /** @type {const} */ ({ page: 'book-open-variant-outline', flow: 'text-long' });

/**
 * Shows the same ayah in the other view, which becomes the chosen one. Until one is chosen, whoever starts on the page
 * stays with it, and whoever has read in flowing text stays with that and is offered the page once.
 * @param {{ to: View, at: import('../../utils/quran/rules/quran').AyahRef, isVisit: boolean }} props
 */
export function ViewButton({ to, at, isVisit }) {
  const navigation = useAppNavigation();
  const { settings, changeSettings, place, notice } = useServices();
  const t = useStringsOf(quranStrings).mushaf;

  function change() {
    changeSettings({ view: to });
    notice.set(to === 'page' ? { message: t.help } : null);
    navigation.dispatch(StackActions.replace(...routeTo(to, at, isVisit)));
  }
  // The offer must lead to the ayah that is on top when it is taken.
  const latestChange = useRef(change);
  useEffect(() => void (latestChange.current = change));

  // As a child's effect, this runs before the screen saves its first place.
  const settle = useEffectEvent(() => {
    const hasRead = place.get() !== null;
    if (settings.get().view !== null || hasRead !== (to === 'page')) return undefined;
    changeSettings({ view: hasRead ? 'flow' : 'page' });
    const offer = { message: t.offer, action: { label: t.tryIt, run: () => latestChange.current() } };
    notice.set(hasRead ? offer : { message: t.help });
    return () => void (notice.get() === offer && notice.set(null));
  });
  useEffect(() => settle(), []);

  return <IconButton icon={ICONS[to]} label={t.switchTo[to]} onPress={change} />;
}

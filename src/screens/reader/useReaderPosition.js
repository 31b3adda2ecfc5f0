import { useEffect, useEffectEvent, useState } from 'react';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useServices } from '../../utils/core/hooks/services';
import { watchForeground } from '../../utils/platform/system';
import { readerParams } from '../../utils/quran/hooks';
import { isSameAyah } from '../../utils/quran/rules/quran';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */

const SETTLE_MS = 250;

/**
 * Follows the ayah on top. Once it settles it becomes the reading place, unless this is a visit,
 * and the route's address, so that a reloaded page opens where it was.
 * @param {AyahRef} address What the route names.
 * @param {boolean} isVisit
 * @param {(ref: AyahRef) => object} [paramsOf] How the route names an ayah.
 */
export function useReaderPosition(address, isVisit, paramsOf = readerParams) {
  const navigation = useAppNavigation();
  const { savePlace, place } = useServices();
  // `jumps` counts the moves that scrolling did not make.
  const [{ top, jumps }, setPosition] = useState({ top: address, jumps: 0 });
  const onJump = (/** @type {AyahRef} */ ref) => setPosition((last) => ({ top: ref, jumps: last.jumps + 1 }));
  const onScrollTo = (/** @type {AyahRef} */ ref) =>
    setPosition((last) => (isSameAyah(last.top, ref) ? last : { ...last, top: ref }));

  // An address that this hook did not write is a link opened over the Reader.
  const [knownAddress, setKnownAddress] = useState(address);
  if (!isSameAyah(address, knownAddress)) {
    setKnownAddress(address);
    onJump(address);
  }

  const save = useEffectEvent(() => {
    const saved = place.get();
    if (!isVisit && !(saved && isSameAyah(saved, top))) savePlace(top);
  });
  const settle = useEffectEvent(() => {
    save();
    if (isSameAyah(top, address) || !navigation.isFocused()) return;
    setKnownAddress(top);
    navigation.setParams(paramsOf(top));
  });

  useEffect(() => {
    const timer = setTimeout(() => settle(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [top]);

  useEffect(() => {
    save();
    const stopWatching = watchForeground(() => navigation.isFocused() && save());
    return () => {
      stopWatching();
      save();
    };
  }, [isVisit, navigation]);

  return { top, jumps, onJump, onScrollTo };
}

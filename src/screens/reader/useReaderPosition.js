import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useServices } from '../../utils/core/hooks/services';
import { watchForeground } from '../../utils/platform/system';
import { readerParams } from '../../utils/quran/hooks';
import { isSameAyah } from '../../utils/quran/rules/quran';
import { isNear, READ_AFTER_SEC } from '../../utils/quran/rules/readingPlace';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */

const SETTLE_MS = 250;
const TICK_SEC = 5;

/**
 * Follows the ayah on top. Once it settles it becomes the reading place, unless this is a visit,
 * and the route's address, so that a reloaded page opens where it was. Scrolling moves the place that was opened;
 * a link or a far jump leaves that one where it is, and starts another.
 * @param {AyahRef} address What the route names.
 * @param {boolean} isVisit
 * @param {(ref: AyahRef) => object} [paramsOf] The route's params for an ayah.
 */
export function useReaderPosition(address, isVisit, paramsOf = readerParams) {
  const navigation = useAppNavigation();
  const { savePlace, place } = useServices();
  // `jumps` counts the moves that scrolling did not make. `start` is where this reading began.
  const [{ top, jumps, start }, setPosition] = useState({ top: address, jumps: 0, start: address });
  const onJump = (/** @type {AyahRef} */ ref) =>
    setPosition((last) => ({
      top: ref,
      jumps: last.jumps + 1,
      start: isNear(last.top, ref) ? last.start : { ...ref },
    }));
  const onScrollTo = (/** @type {AyahRef} */ ref) =>
    setPosition((last) => (isSameAyah(last.top, ref) ? last : { ...last, top: ref }));

  // An address that this hook did not write is a link opened over the Reader.
  const [knownAddress, setKnownAddress] = useState(address);
  if (!isSameAyah(address, knownAddress)) {
    setKnownAddress(address);
    setPosition((last) => ({ top: address, jumps: last.jumps + 1, start: { ...address } }));
  }

  const lastSaved = useRef(/** @type {{ start: AyahRef, top: AyahRef } | null} */ (null));
  const save = useEffectEvent((/** @type {boolean} */ isRead) => {
    if (isVisit) return;
    const own = lastSaved.current?.start === start ? lastSaved.current.top : null;
    const from = own ?? start;
    const stored = own ?? place.get();
    lastSaved.current = { start, top };
    const isUnchanged = stored && isSameAyah(stored, top) && isSameAyah(from, top);
    if (isRead || !isUnchanged) savePlace(top, { from, readSince: isRead ? start : undefined });
  });
  const settle = useEffectEvent(() => {
    save(false);
    if (isSameAyah(top, address) || !navigation.isFocused()) return;
    setKnownAddress(top);
    navigation.setParams(paramsOf(top));
  });

  useEffect(() => {
    const timer = setTimeout(() => settle(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [top]);

  const visited = useRef(/** @type {AyahRef | null} */ (null));
  useEffect(() => {
    // "Continue from here" asks for the place outright.
    save(visited.current === start);
    visited.current = isVisit ? start : null;
    if (isVisit) return undefined;

    const watched = { isInFront: true, seconds: 0 };
    const timer = setInterval(() => {
      if (watched.isInFront && navigation.isFocused()) watched.seconds += TICK_SEC;
      if (watched.seconds < READ_AFTER_SEC) return;
      clearInterval(timer);
      save(true);
    }, TICK_SEC * 1000);
    const stopWatching = watchForeground((isInFront) => {
      watched.isInFront = isInFront;
      if (navigation.isFocused()) save(false);
    });
    return () => {
      clearInterval(timer);
      stopWatching();
      save(false);
    };
  }, [isVisit, navigation, start]);

  return { top, jumps, onJump, onScrollTo };
}

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAyahShare, usePlayback } from '../../utils/audio/hooks/player';
import { useServices } from '../../utils/core/hooks/services';
import { useIsWatched } from '../../utils/core/hooks/useIsWatched';
import { COMFORTABLE, distanceToLine, isInSight, isLong } from '../../utils/quran/rules/following';
import { ReturnToRecited } from './ReturnToRecited';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */

// Following waits this long after the user scrolls.
const HANDS_OFF_MS = 1500;
const SCROLL_SETTLES_MS = 300;
const NOWHERE = { top: Infinity, bottom: Infinity };

/**
 * Keeps the recited ayah, or the recited part of a long one, in view for as long as the reader does. Once they scroll it off the page,
 * the page stays put and a button leads back.
 * @param {{
 *   finder: import('./useAyahFinder').AyahFinder, list: import('./useAyahFinder').ListRef,
 *   scrolls: import('../../utils/core/store').Readable<unknown>, onJump: (ref: AyahRef) => void,
 *   gestures: import('../../utils/core/store').Readable<unknown>, keepFocus: () => void,
 * }} props
 */
export function FollowRecitation({ finder, list, scrolls, gestures, onJump, keepFocus }) {
  const { now } = useServices();
  const surah = usePlayback((playback) => playback?.track.surah ?? 0);
  const ayah = usePlayback((playback) => playback?.ayah ?? 0);
  const isWatched = useIsWatched();
  const [isAway, setAway] = useState(false);
  const memory = useRef({
    last: { surah: 0, ayah: 0 },
    ownScrollsUntil: 0,
    ownDistance: 0,
    movedAt: 0,
    isLineOwed: false,
  });

  // Before its first ayah, a surah's recitation is at its heading.
  const recited = { surah, ayah: ayah || 1 };
  const placeOf = (/** @type {AyahRef} */ ref) => finder.placeOf(ref) ?? NOWHERE;
  /** @param {AyahRef} ref */
  function isOnPage(ref) {
    const { top, bottom } = placeOf(ref);
    return top < 1 && bottom > 0;
  }
  const isOwnScroll = () => now().getTime() < memory.current.ownScrollsUntil;
  const isHandsOff = () => now().getTime() - memory.current.movedAt < HANDS_OFF_MS;

  /** @type {(distance: number, scroll: () => Promise<void> | undefined) => Promise<void>} `distance` is in pages. */
  async function scrollOwn(distance, scroll) {
    const { top } = placeOf(recited);
    const ownDistance = Math.max(Math.abs(top), Math.abs(top - distance));
    Object.assign(memory.current, { ownScrollsUntil: Infinity, ownDistance });
    await scroll();
    if (isOwnScroll()) memory.current.ownScrollsUntil = now().getTime() + SCROLL_SETTLES_MS;
  }

  /** @param {number} share */
  function showLine(share) {
    const distance = distanceToLine(placeOf(recited), share);
    const { scroll = 0, scrollLength = 0 } = list.current?.getState() ?? {};
    if (distance === 0) return;
    scrollOwn(distance, () => list.current?.scrollToOffset({ offset: scroll + distance * scrollLength }));
  }

  const getShare = useAyahShare((share, before) => {
    const place = placeOf(recited);
    if (!isWatched || !isLong(place)) return;
    if (isOwnScroll()) {
      memory.current.isLineOwed = true;
    } else if (!isHandsOff() && (memory.current.isLineOwed || isInSight(place, before))) {
      memory.current.isLineOwed = false;
      setAway(false);
      showLine(share);
    } else {
      setAway(!isInSight(place, share));
    }
  });

  async function bringIntoView() {
    setAway(false);
    const place = placeOf(recited);
    const { top, bottom } = place;
    if (top >= 0 && bottom <= COMFORTABLE) return;
    if (!(isLong(place) && top < 0 && bottom > 0)) {
      // An animated scroll across unmeasured rows would land on an estimate.
      const animated = Math.abs(top) < 2;
      await scrollOwn(top, () => finder.show(recited, animated));
      // The reader may have taken over meanwhile.
      if (!isOwnScroll()) return;
    }
    showLine(getShare());
  }

  const follow = useEffectEvent(() => {
    const { last } = memory.current;
    const wasFollowing = isOwnScroll() || isOnPage(last);
    const isInList = placeOf(recited) !== NOWHERE;
    // With no ayah, only a step to another surah is followed.
    if (ayah === 0 && (surah === last.surah || !wasFollowing)) return;
    memory.current.last = recited;
    if (isHandsOff() || !(wasFollowing || isOnPage(recited))) setAway(isInList && !isOnPage(memory.current.last));
    else if (isInList) bringIntoView();
    else onJump(recited);
  });
  function leaveToUser() {
    Object.assign(memory.current, { ownScrollsUntil: 0, movedAt: now().getTime(), isLineOwed: false });
  }

  // A gesture that meets one of the page's own scrolls may move nothing, so it would go unnoticed by position alone.
  const onGesture = useEffectEvent(leaveToUser);

  const onScroll = useEffectEvent(() => {
    // The page's own scrolls go towards the ayah, so one that goes a page further from it is the user's.
    const isLeaving = Math.abs(placeOf(recited).top) > memory.current.ownDistance + 1;
    if (!isWatched || (isOwnScroll() && !isLeaving)) return;
    leaveToUser();
    const place = placeOf(recited);
    setAway(place !== NOWHERE && !isInSight(place, getShare()));
  });

  useEffect(() => scrolls.subscribe(() => onScroll()), [scrolls]);
  useEffect(() => gestures.subscribe(() => onGesture()), [gestures]);
  // Unwatched, the page and with it the reading place stay put, and catch up on return.
  useEffect(() => {
    if (isWatched) follow();
  }, [surah, ayah, isWatched]);

  if (!isAway || ayah === 0) return null;
  return <ReturnToRecited keepFocus={keepFocus} onPress={bringIntoView} />;
}

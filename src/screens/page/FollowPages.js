import { useEffect, useEffectEvent, useRef } from 'react';
import { usePlayback } from '../../utils/audio/hooks/player';
import { useIsWatched } from '../../utils/core/hooks/useIsWatched';
import { spreadOf } from '../../utils/quran/rules/pageFit';
import { PAGE_STARTS, pageOf } from '../../utils/quran/rules/quran';
import { ReturnToRecited } from '../reader/ReturnToRecited';

/**
 * Turns with the reciter for as long as the reader is on the recited page. Once they turn away, the page stays put and
 * a button leads back.
 * @param {{
 *   spread: number, pagesAcross: number, keepFocus: () => void,
 *   onFollow: (ref: import('../../utils/quran/rules/quran').AyahRef) => void,
 * }} props
 */
export function FollowPages({ spread, pagesAcross, onFollow, keepFocus }) {
  // Between two surahs, and without timings, no ayah is recited.
  const page = usePlayback((playback) =>
    playback?.track.surah && playback.ayah > 0 ? pageOf({ surah: playback.track.surah, ayah: playback.ayah }) : 0,
  );
  const isWatched = useIsWatched();
  const lastPage = useRef(0);

  const goToRecited = () => onFollow(PAGE_STARTS[page - 1]);
  const follow = useEffectEvent(() => {
    if (page !== lastPage.current && spreadOf(lastPage.current, pagesAcross) === spread) goToRecited();
    lastPage.current = page;
  });
  // Unwatched, the page and with it the reading place stay put, and catch up on return.
  useEffect(() => {
    if (isWatched && page > 0) follow();
  }, [page, isWatched]);

  if (page === 0 || spreadOf(page, pagesAcross) === spread) return null;
  return <ReturnToRecited keepFocus={keepFocus} onPress={goToRecited} />;
}

import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../core/hooks/services';
import { bookOf } from '../rules/library';
import { BOOK_PLACES, putBookPlace } from '../sql/bookPlaces';

const SETTLE_MS = 250;

/**
 * Makes an item its book's place. Returns a function to call as it scrolls.
 * @param {import('../sql/texts').Summary | null} item null saves nothing. It must not change.
 * @param {number} openAt
 */
export function useSavePlace(item, openAt) {
  const { user, now, reportFailedSave } = useServices();
  const unsaved = useRef(/** @type {number | null} */ (null));
  const timer = useRef(/** @type {ReturnType<typeof setTimeout> | undefined} */ (undefined));

  function save() {
    const position = unsaved.current;
    if (!item || position === null) return;
    unsaved.current = null;
    const place = { book: bookOf(item), id: item.id, position };
    user.write(BOOK_PLACES, (db) => putBookPlace(db, place, now().getTime())).catch(reportFailedSave);
  }

  /** @param {number} position */
  function moveTo(position) {
    unsaved.current = position;
    clearTimeout(timer.current);
    timer.current = setTimeout(save, SETTLE_MS);
  }

  const begin = useEffectEvent(() => {
    unsaved.current = openAt;
    save();
    return save;
  });
  useEffect(() => begin(), []);
  return moveTo;
}

import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useHistory } from '../core/hooks/queries';
import { useService, useServices } from '../core/hooks/services';
import { createReading } from './reading';
import { createKhatmah } from './service';
import { KHATMAH, listClosed } from './sql';

export const useKhatmahActions = () => useService(createKhatmah);

/** The running khatmah, or else the last that was closed. */
export function useLatestKhatmah() {
  const { data, error, refetch } = useQuery(useKhatmahActions().latestQuery, useServices().queries);
  return { data, error, refetch };
}

export const usePastKhatmahs = () => useHistory('past khatmahs', KHATMAH, listClosed);

/**
 * Advances the khatmah as its pages are read. It never renders its caller again, and reads nothing in the first second.
 * @param {import('./rules/plan').Pages} pages One page or two facing ones; in flowing text, that of the ayah on top.
 * @param {boolean} isVisit
 */
export function useKhatmahReading({ first, last }, isVisit) {
  const services = useServices();
  const [reading] = useState(() => createReading(services));
  useEffect(() => reading.show({ first, last }), [reading, first, last]);
  useFocusEffect(() => (isVisit ? undefined : reading.start()));
}

/** @param {number} page Gives a ref for the view at its end, by which the reading tells that the end is in sight. */
export function useEndMark(page) {
  const { endMarks } = useKhatmahActions();
  const view = useRef(/** @type {import('react-native').ViewInstance | null} */ (null));
  useFocusEffect(() => {
    const mark = { page, view };
    endMarks.add(mark);
    return () => void endMarks.delete(mark);
  });
  return view;
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { watchForeground } from '../../platform/system';

/** Whether this screen is the one in front, in an app that is in front. */
export function useIsWatched() {
  const [isInFront, setInFront] = useState(true);
  useEffect(() => watchForeground(setInFront), []);
  return useIsFocused() && isInFront;
}

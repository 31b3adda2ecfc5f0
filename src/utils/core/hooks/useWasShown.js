import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Whether this screen has ever been in front. One can be drawn under another, or ahead of its use. */
export function useWasShown() {
  const navigation = useNavigation();
  const [wasShown, setWasShown] = useState(navigation.isFocused);
  useEffect(
    () => (wasShown ? undefined : navigation.addListener('focus', () => setWasShown(true))),
    [navigation, wasShown],
  );
  return wasShown;
}

import { createContext, use, useState } from 'react';
import { IconButton } from '../../components/ui/Button';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { ayahId } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';

/**
 * For reciting from memory: while it is on, an ayah's words are hidden until it is tapped.
 * @typedef {{ revealed: string[], toggle: (id: string) => void }} Hiding
 */

export const HidingContext = createContext(/** @type {Hiding | null} */ (null));

/** @returns {[Hiding | null, () => void]} The second turns hiding on or off. */
export function useHiding() {
  const [hiding, setHiding] = useState(/** @type {Hiding | null} */ (null));
  /** @param {string} id */
  const toggle = (id) =>
    setHiding((old) => {
      if (!old) return old;
      const others = old.revealed.filter((each) => each !== id);
      return { ...old, revealed: others.length < old.revealed.length ? others : [...others, id] };
    });
  return [hiding, () => setHiding(hiding ? null : { revealed: [], toggle })];
}

/** @param {import('../../utils/quran/rules/quran').AyahRef} ref */
export function useHiddenAyah(ref) {
  const hiding = use(HidingContext);
  const id = ayahId(ref);
  return hiding && { isHidden: !hiding.revealed.includes(id), toggle: () => hiding.toggle(id) };
}

/** @param {{ isOn: boolean, onToggle: () => void }} props */
export function HidingButton({ isOn, onToggle }) {
  const { notice } = useServices();
  const t = useStringsOf(quranStrings).reader;
  function toggle() {
    notice.set(isOn ? null : { message: t.hiddenHelp });
    onToggle();
  }
  return <IconButton icon={isOn ? 'eye' : 'eye-off-outline'} label={isOn ? t.showAll : t.hideAll} onPress={toggle} />;
}

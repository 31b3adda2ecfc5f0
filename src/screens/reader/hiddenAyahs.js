import { createContext, use, useState, useSyncExternalStore } from 'react';
import { IconButton } from '../../components/ui/Button';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { createStore } from '../../utils/core/store';
import { quranStrings } from '../../utils/quran/strings';
import { hideAll, shownIn, toggleAyah } from '../../utils/recite/rules/reveal';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */
/** @typedef {import('../../utils/recite/rules/reveal').Reveal} Reveal */
/**
 * For reciting from memory: which words show, and what a tap on a word or between two does. It is a store, so that a
 * step draws only the words that it changes.
 * @typedef {import('../../utils/core/store').Readable<Reveal> & { tap: (at: { ayah: AyahRef, index?: number }) => void }} Hiding
 */

export const HidingContext = createContext(/** @type {Hiding | null} */ (null));

/** @returns {Hiding} Each ayah is hidden until it is tapped. */
function hideUntilTapped() {
  const store = createStore(hideAll());
  return { ...store, tap: ({ ayah }) => store.set(toggleAyah(store.get(), ayah)) };
}

/** @returns {[Hiding | null, () => void]} The second turns hiding on or off. */
export function useHiding() {
  const [hiding, setHiding] = useState(/** @type {Hiding | null} */ (null));
  return [hiding, () => setHiding(hiding ? null : hideUntilTapped())];
}

const watchNothing = () => () => {};

/**
 * Draws again only when the selected value changes. There is none while hiding is off.
 * @template T
 * @param {(reveal: Reveal) => T} select
 */
export function useReveal(select) {
  const hiding = use(HidingContext);
  return useSyncExternalStore(hiding?.subscribe ?? watchNothing, () => (hiding ? select(hiding.get()) : undefined));
}

/** @param {AyahRef} ayah */
export function useHiddenAyah(ayah) {
  const hiding = use(HidingContext);
  const isHidden = useReveal((reveal) => shownIn(reveal, ayah) === 0);
  return hiding && { isHidden, toggle: () => hiding.tap({ ayah }) };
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

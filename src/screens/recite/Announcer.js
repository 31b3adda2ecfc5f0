import { useEffect, useEffectEvent, useState } from 'react';
import { UnseenStatus } from '../../components/ui/UnseenStatus';
import { useStringsOf } from '../../utils/core/hooks/services';
import { usePlainText } from '../../utils/quran/hooks';
import { isSameAyah } from '../../utils/quran/rules/quran';
import { spokenWords } from '../../utils/recite/rules/spokenWords';
import { reciteStrings } from '../../utils/recite/strings';

/**
 * Tells a screen reader what each step showed.
 * @param {{
 *   recital: import('../../utils/recite/recital').Recital, page: import('../../utils/quran/rules/page').Page,
 *   lookAlikes: import('../../utils/quran/rules/quran').AyahRef[],
 * }} props
 */
export function Announcer({ recital, page, lookAlikes }) {
  const t = useStringsOf(reciteStrings);
  const plainText = usePlainText();
  const [said, setSaid] = useState('');

  /** @param {import('../../utils/recite/recital').Step} step */
  function describe({ kind, words }) {
    if (kind === 'hiddenAgain') return t.spoken.hiddenAgain;
    const text = page.ayahs
      .flatMap((one) => {
        const own = words.filter(({ ayah }) => isSameAyah(ayah, one.ayah));
        const spoken = own.length > 0 ? spokenWords(one, plainText) : [];
        return own.map(({ index }) => spoken[index]);
      })
      .join(' ');
    if (kind !== 'revealed') return t.spoken[kind](text);
    const next = recital.next()?.ayah;
    if (!next) return `${text}. ${t.spoken.allShown}`;
    const isEntering = !isSameAyah(next, words[words.length - 1].ayah);
    const warns = isEntering && lookAlikes.some((ayah) => isSameAyah(ayah, next));
    return warns ? `${text}. ${t.hints.lookAlike(next.ayah)}` : text;
  }
  const say = useEffectEvent((/** @type {import('../../utils/recite/recital').Step} */ step) => {
    const message = describe(step);
    // Only a change is spoken, and a word can come twice in a row.
    setSaid((old) => (old === message ? `${message}.` : message));
  });
  useEffect(() => recital.steps.subscribe((step) => say(step)), [recital]);
  return <UnseenStatus>{said}</UnseenStatus>;
}

import { useEffect, useEffectEvent, useState } from 'react';
import { FilterBox } from '../../components/FilterBox';
import { useService, useStringsOf } from '../../utils/hooks/services';
import { searchStrings } from '../../utils/i18n/search';
import { createSearch, TYPING_PAUSE_MS } from '../../utils/services/search';

/**
 * Keeps the typed text to itself, so that a keystroke draws nothing else.
 * @param {{ linked: string, onAsk: (text: string) => void, onSubmit: (text: string) => void }} props
 */
export function SearchBox({ linked, onAsk, onSubmit }) {
  const t = useStringsOf(searchStrings);
  const search = useService(createSearch);
  const [text, setText] = useState(linked);
  const [asked, setAsked] = useState(linked);
  const [lastLinked, setLastLinked] = useState(linked);
  if (linked !== lastLinked) {
    setLastLinked(linked);
    // A link from outside, rather than the echo of what was typed.
    if (linked !== asked) setText(linked);
  }

  const ask = useEffectEvent(() => {
    if (text === asked) return;
    setAsked(text);
    onAsk(text);
  });
  useEffect(() => {
    const timer = setTimeout(ask, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <FilterBox
      label={t.box}
      value={text}
      onChange={(typed) => {
        search.noteKeystroke();
        setText(typed);
      }}
      onSubmitEditing={() => onSubmit(text)}
      autoFocus={linked === ''}
      autoCapitalize="none"
    />
  );
}

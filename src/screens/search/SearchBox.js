import { useEffect, useState } from 'react';
import { FilterBox } from '../../components/FilterBox';
import { useService, useStringsOf } from '../../utils/hooks/services';
import { searchStrings } from '../../utils/i18n/search';
import { createSearch, TYPING_PAUSE_MS } from '../../utils/services/search';

/**
 * Keeps the typed text to itself, so that a keystroke draws nothing else.
 * @param {{ firstText: string, onAsk: (text: string) => void, onSubmit: (text: string) => void }} props
 */
export function SearchBox({ firstText, onAsk, onSubmit }) {
  const t = useStringsOf(searchStrings);
  const search = useService(createSearch);
  const [text, setText] = useState(firstText);
  const [startsEmpty] = useState(firstText === '');
  useEffect(() => {
    const timer = setTimeout(() => onAsk(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, onAsk]);

  return (
    <FilterBox
      label={t.box}
      value={text}
      onChange={(typed) => {
        search.noteKeystroke();
        setText(typed);
      }}
      onSubmitEditing={() => onSubmit(text)}
      autoFocus={startsEmpty}
      autoCapitalize="none"
    />
  );
}

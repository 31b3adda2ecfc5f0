import { Fragment } from 'react';
import { themedStyles } from '../theme';
import { Span } from '../ui/Text';

/**
 * Words inside a text, with a search's matches marked. They keep the type of the text around them.
 * @param {import('../../utils/library/rules/markedText').MarkedText & {
 *   drawRest?: (text: string) => import('react').ReactNode,
 * }} props
 */
export function Highlighted({ text, marks, drawRest = String }) {
  const styles = useStyles();
  const matches = marks.filter((mark) => mark.kind === 'match');
  return (
    <>
      {matches.map(({ start, end, isCurrent }, index) => (
        <Fragment key={start}>
          {drawRest(text.slice(matches[index - 1]?.end, Math.max(start, 0)))}
          <Span testID={isCurrent ? 'current-match' : 'other-match'} style={isCurrent ? styles.current : styles.other}>
            {text.slice(Math.max(start, 0), end)}
          </Span>
        </Fragment>
      ))}
      {drawRest(text.slice(matches.at(-1)?.end))}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  current: { color: colors.binding, backgroundColor: colors.gilt },
  other: { color: colors.accent, backgroundColor: colors.tint },
}));

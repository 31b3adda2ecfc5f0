import { Text } from 'react-native';

/** The width of a space in the King Fahd font, in ems. */
const SPACE = 0.22;
const HEIGHT = 2.4;

/** @type {(listener: () => void) => object} Props that tell of a finger, and leave the press to a view further out. */
export const touchProps = (listener) => ({
  onStartShouldSetResponder() {
    listener();
    return false;
  },
});

/**
 * One word of a printed line, at a size that the system's text size does not change. A phone cuts a text off at its
 * edges, past which tails and marks can reach, so the word has spare room on every side.
 * @param {{ text: string, onTouch?: () => void, style: { fontFamily: string, fontSize: number, color: string } }} props
 */
export function Word({ text, style, onTouch }) {
  const height = HEIGHT * style.fontSize;
  const room = { height, lineHeight: height, marginHorizontal: -SPACE * style.fontSize };
  return (
    <Text allowFontScaling={false} {...(onTouch && touchProps(onTouch))} style={[style, room]}>
      {`\u00a0${text}\u00a0`}
    </Text>
  );
}

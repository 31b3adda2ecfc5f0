import { Text, View } from 'react-native';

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
 * Words of a printed line, each a child of the row around them, at a size that the system's text size does not change.
 * A phone cuts a text off at its edges, past which tails and marks can reach, so each has spare room on every side.
 * @param {{
 *   words: { text: string, color?: string, onTouch?: () => void, behind?: import('react').ReactNode }[],
 *   type: { fontFamily: string, fontSize: number, color: string },
 * }} props What is `behind` a word is placed by the word's own width, and by the middle of its height.
 * @returns {import('react').ReactNode}
 */
export function Words({ words, type }) {
  const height = HEIGHT * type.fontSize;
  const room = { height, lineHeight: height, marginHorizontal: -SPACE * type.fontSize };
  return words.map(({ text, color = type.color, onTouch, behind }, at) => {
    const word = (
      <Text key={at} allowFontScaling={false} {...(onTouch && touchProps(onTouch))} style={[type, room, { color }]}>
        {`\u00a0${text}\u00a0`}
      </Text>
    );
    if (!behind) return word;
    return (
      <View key={at}>
        {behind}
        {word}
      </View>
    );
  });
}

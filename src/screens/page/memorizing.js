import { createContext } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../components/theme';

/** @typedef {import('../../utils/recite/rules/marks').Mark} Mark */

/**
 * Set while a page is learnt or revised, and not read.
 * @typedef {{
 *   portion: import('../../utils/recite/rules/portion').Portion, marks: import('../../utils/recite/rules/marks').Marks,
 * }} MemorizedPage
 */
export const Memorizing = createContext(/** @type {MemorizedPage | null} */ (null));

/** @param {{ em: number, start: number, end: number }} props The rule that stands for hidden words, inset by some ems. */
export const Blank = ({ em, start, end }) => (
  <View style={[useStyles().blank, { marginTop: 0.24 * em, start: start * em, end: end * em }]} />
);

/** @param {{ mark: Mark, em: number }} props Each has a shape of its own, and shows no more of a word than its width. */
export function WordMark({ mark, em }) {
  const styles = useStyles();
  const [top, height, side] = BOXES[mark].map((ems) => ems * em);
  return <View testID={mark} style={[styles.mark, styles[mark], { marginTop: top, height, start: side, end: side }]} />;
}

/** In ems: from the middle of the line to a mark's top, its height, and its inset. */
const BOXES = {
  slip: [-0.8, 1.62, -0.08],
  earlierSlip: [-0.8, 1.62, -0.08],
  wrongAnswer: [0.64, 0.22, 0],
  lookAlike: [-0.68, 1.42, -0.08],
};

const BEHIND = /** @type {const} */ ({ position: 'absolute', top: '50%', zIndex: -1, pointerEvents: 'none' });

const useStyles = themedStyles((colors) => ({
  blank: { ...BEHIND, zIndex: 0, height: 1, backgroundColor: colors.ornament },
  mark: { ...BEHIND, borderColor: colors.danger },
  slip: { borderWidth: 1.5, borderRadius: 4 },
  earlierSlip: { borderWidth: 1.5, borderRadius: 4, borderStyle: 'dashed', borderColor: colors.gold },
  wrongAnswer: { borderTopWidth: 1.5, borderBottomWidth: 1.5 },
  lookAlike: { borderWidth: 1, borderRadius: 2, borderColor: colors.gold, backgroundColor: colors.highlight },
}));

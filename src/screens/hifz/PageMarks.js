import { useColors } from '../../components/theme';
import { starPath } from '../../components/theme/star';
import { Path, Svg } from '../../utils/platform/shapes';

/** @typedef {import('../../utils/hifz/rules/map').State} State */

const COLUMNS = 5;
/** The side of a page's cell. */
const CELL = 12;

const corners = starPath(0, 0, 5.6)
  .slice(1, -1)
  .split('L')
  .map((corner) => corner.split(' ').map(Number));
const star = corners.map((corner, at) =>
  corner.map((value, axis) => (value - (corners[at - 1]?.[axis] ?? 0)).toFixed(2)),
);

/** @param {number} radius */
const circle = (radius) =>
  `m-${radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 -${2 * radius} 0z`;

/**
 * Each outline starts from its cell's middle, so that all the pages of one state are one path.
 * @type {Record<State, [outline: string, color: import('../../components/theme/tokens').Color]>}
 */
const SHAPES = {
  known: [`m${star.join(' ')}z`, 'accent'],
  due: [`${circle(4.8)}m4.8 0${circle(2.9)}`, 'gold'],
  weak: ['m0 -4.8l5 9h-10z', 'danger'],
  partial: ['m-4.8 -1.5a4.8 4.8 0 0 0 9.6 0z', 'accent'],
  unknown: [circle(1.2), 'outline'],
};

/**
 * A mark for each page, five to a row from the right.
 * @param {{ states: State[], width: number }} props
 */
export function PageMarks({ states, width }) {
  const colors = useColors();
  const columns = Math.min(states.length, COLUMNS);
  const rows = Math.ceil(states.length / columns);
  /** @type {(state: State) => string} */
  const pathOf = (state) =>
    states
      .map((one, at) => {
        const [x, y] = [columns - 0.5 - (at % columns), Math.floor(at / columns) + 0.5];
        return one === state ? `M${CELL * x} ${CELL * y}${SHAPES[state][0]}` : '';
      })
      .join('');
  return (
    <Svg aria-hidden viewBox={`0 0 ${CELL * columns} ${CELL * rows}`} width={width} height={(width * rows) / columns}>
      {[...new Set(states)].map((state) => (
        <Path key={state} d={pathOf(state)} fill={colors[SHAPES[state][1]]} fillRule="evenodd" />
      ))}
    </Svg>
  );
}

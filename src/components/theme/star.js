// Where two equal squares, an eighth of a turn apart, cross.
const NOTCH = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);

/**
 * The outline of an eight-pointed star, as SVG path data.
 * @param {number} x
 * @param {number} y
 * @param {number} radius
 */
export function starPath(x, y, radius) {
  const corners = Array.from({ length: 16 }, (_, index) => {
    const distance = index % 2 === 0 ? radius : radius * NOTCH;
    const angle = (index * Math.PI) / 8;
    return `${(x + distance * Math.cos(angle)).toFixed(2)} ${(y + distance * Math.sin(angle)).toFixed(2)}`;
  });
  return `M${corners.join('L')}Z`;
}

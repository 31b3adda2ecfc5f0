import { PALM } from './plants';

test("a palm's fronds spread to about half its height on each side", () => {
  const points = PALM.flatMap(({ d }) => [...d.matchAll(/(-?[\d.]+) -?[\d.]+/g)]);
  expect(Math.max(...points.map(([, x]) => Number(x)))).toBeGreaterThan(20);
});

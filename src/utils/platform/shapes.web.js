// The library wraps each shape in a component that costs more than the shape, and the garden has up to 200.
export const Circle = 'circle';
export const Path = 'path';
export const Svg = 'svg';

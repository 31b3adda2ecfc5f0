import { PALETTES } from './tokens.js';

const { light, dark } = PALETTES;

/** The garden's paints, as [by day, by night]. */
export const PIGMENTS = {
  binding: [light.binding, dark.binding],
  gilt: [light.gilt, dark.gilt],
  gold: ['#DDAE45', '#DDB458'],
  bronze: [light.gold, '#6B5220'],
  sky: ['#EBD08E', '#121F3D'],
  halo: ['#F3DFA9', '#18294E'],
  sun: ['#FFF6DC', 'none'],
  moon: ['none', '#F1DFA8'],
  cloud: ['#FFFCF4', '#34497A'],
  cloudLine: ['#7F9DBB', '#7F95C4'],
  lilac: ['#C3A9CB', '#463F6B'],
  rose: ['#E6B3A2', '#5B4260'],
  aqua: ['#9CC7BE', '#2C5561'],
  rockLine: ['#75617F', '#8B84B4'],
  farHill: ['#D9D9A3', '#24453F'],
  hill: ['#B9CB8E', '#1F4234'],
  meadow: ['#9DBF80', '#112C23'],
  grass: ['#4C8152', '#36694B'],
  deepLeaf: [light.binding, '#081C16'],
  cypress: [light.accent, '#1F664C'],
  leaf: ['#27704A', '#3A8A5C'],
  paleLeaf: ['#A8CB7C', '#7DB377'],
  amberLeaf: ['#E2A73C', '#B98A36'],
  blossom: ['#F2BDBA', '#B9788C'],
  bark: ['#6B4226', '#94704A'],
  ivory: [light.surface, dark.ink],
  plaster: ['#FBF1D9', '#A9A08C'],
  brick: ['#E5B98F', '#80604C'],
  paving: ['#F0DDB8', '#4B4638'],
  joint: ['#C39A66', '#8F7942'],
  vermilion: ['#C2432C', '#CF5B42'],
  lapis: ['#24468C', '#263F80'],
  turquoise: ['#35A5A3', '#2F9492'],
  water: ['#6FBCC9', '#25688A'],
  window: ['#1B2F5E', '#FFD77E'],
};

/** @typedef {keyof typeof PIGMENTS} Pigment */

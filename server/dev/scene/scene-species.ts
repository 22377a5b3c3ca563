/** Flowers or fruit. `months` is the period in which they show, counted from 0 for 1 January. */
export interface Bloom {
  shape: 'daisy' | 'rose' | 'cup' | 'spike' | 'cluster' | 'fruit';
  colour: string;
  radius: number;
  count: number;
  months: [start: number, end: number];
}

/** Lengths are in metres, at full size. */
export interface SceneSpecies {
  commonName: string;
  scientificName: string;
  form: 'tree' | 'bush' | 'staked' | 'rosette' | 'stems';
  habit: 'evergreen' | 'deciduous' | 'herbaceous' | 'bulb';
  size: { width: number; height: number };
  leaf: { length: number; colour: string; autumnColour: string };
  blooms: Bloom[];
}

export const SCENE_SPECIES = {
  apple: {
    commonName: 'Apple',
    scientificName: 'Malus domestica',
    form: 'tree',
    habit: 'deciduous',
    size: { width: 3.8, height: 4.4 },
    leaf: { length: 0.2, colour: '#4c9a3c', autumnColour: '#e3ac2c' },
    blooms: [
      { shape: 'rose', colour: '#ffd9e4', radius: 0.08, count: 220, months: [3, 4.9] },
      { shape: 'fruit', colour: '#e03c31', radius: 0.07, count: 44, months: [6, 10] },
    ],
  },
  maple: {
    commonName: 'Japanese maple',
    scientificName: 'Acer palmatum',
    form: 'tree',
    habit: 'deciduous',
    size: { width: 3, height: 3.3 },
    leaf: { length: 0.17, colour: '#7db242', autumnColour: '#de4526' },
    blooms: [],
  },
  rose: {
    commonName: 'Rose',
    scientificName: 'Rosa',
    form: 'bush',
    habit: 'deciduous',
    size: { width: 1.2, height: 1.25 },
    leaf: { length: 0.1, colour: '#3b8a45', autumnColour: '#8d9a38' },
    blooms: [{ shape: 'rose', colour: '#f2557f', radius: 0.07, count: 26, months: [4.4, 10] }],
  },
  hydrangea: {
    commonName: 'Hydrangea',
    scientificName: 'Hydrangea macrophylla',
    form: 'bush',
    habit: 'deciduous',
    size: { width: 1.5, height: 1.15 },
    leaf: { length: 0.15, colour: '#459a48', autumnColour: '#b5a23c' },
    blooms: [{ shape: 'cluster', colour: '#8aa4f2', radius: 0.12, count: 17, months: [5, 9.7] }],
  },
  box: {
    commonName: 'Box',
    scientificName: 'Buxus sempervirens',
    form: 'bush',
    habit: 'evergreen',
    size: { width: 0.85, height: 0.8 },
    leaf: { length: 0.065, colour: '#3f8c3a', autumnColour: '#47833a' },
    blooms: [],
  },
  geranium: {
    commonName: 'Geranium',
    scientificName: 'Pelargonium',
    form: 'bush',
    habit: 'herbaceous',
    size: { width: 0.7, height: 0.52 },
    leaf: { length: 0.085, colour: '#4a9c44', autumnColour: '#86a040' },
    blooms: [{ shape: 'cluster', colour: '#f03e3e', radius: 0.06, count: 13, months: [4, 10] }],
  },
  basil: {
    commonName: 'Basil',
    scientificName: 'Ocimum basilicum',
    form: 'bush',
    habit: 'herbaceous',
    size: { width: 0.52, height: 0.48 },
    leaf: { length: 0.09, colour: '#55b23e', autumnColour: '#9cae42' },
    blooms: [],
  },
  tomato: {
    commonName: 'Tomato',
    scientificName: 'Solanum lycopersicum',
    form: 'staked',
    habit: 'herbaceous',
    size: { width: 0.72, height: 1.4 },
    leaf: { length: 0.12, colour: '#43993c', autumnColour: '#9aa23a' },
    blooms: [
      { shape: 'daisy', colour: '#ffe04a', radius: 0.035, count: 16, months: [4.5, 6.6] },
      { shape: 'fruit', colour: '#f59a2c', radius: 0.04, count: 9, months: [5.5, 9.5] },
      { shape: 'fruit', colour: '#ea3624', radius: 0.052, count: 17, months: [5.8, 10] },
    ],
  },
  lettuce: {
    commonName: 'Lettuce',
    scientificName: 'Lactuca sativa',
    form: 'rosette',
    habit: 'herbaceous',
    size: { width: 0.56, height: 0.32 },
    leaf: { length: 0.16, colour: '#8fd04a', autumnColour: '#a6c44c' },
    blooms: [],
  },
  hosta: {
    commonName: 'Hosta',
    scientificName: 'Hosta',
    form: 'rosette',
    habit: 'herbaceous',
    size: { width: 1.05, height: 0.58 },
    leaf: { length: 0.25, colour: '#4fa274', autumnColour: '#d2b748' },
    blooms: [],
  },
  lavender: {
    commonName: 'Lavender',
    scientificName: 'Lavandula angustifolia',
    form: 'stems',
    habit: 'evergreen',
    size: { width: 0.95, height: 0.66 },
    leaf: { length: 0.055, colour: '#72a577', autumnColour: '#839d80' },
    blooms: [{ shape: 'spike', colour: '#9068dc', radius: 0.018, count: 90, months: [4.8, 9.3] }],
  },
  coneflower: {
    commonName: 'Purple coneflower',
    scientificName: 'Echinacea purpurea',
    form: 'stems',
    habit: 'herbaceous',
    size: { width: 0.85, height: 0.9 },
    leaf: { length: 0.13, colour: '#489444', autumnColour: '#9a9440' },
    blooms: [{ shape: 'daisy', colour: '#f088c4', radius: 0.085, count: 18, months: [5.3, 9.8] }],
  },
  sunflower: {
    commonName: 'Sunflower',
    scientificName: 'Helianthus annuus',
    form: 'stems',
    habit: 'herbaceous',
    size: { width: 1.1, height: 2.15 },
    leaf: { length: 0.28, colour: '#4f9c3a', autumnColour: '#a39c3a' },
    blooms: [{ shape: 'daisy', colour: '#ffc81f', radius: 0.22, count: 5, months: [5.7, 9.8] }],
  },
  tulip: {
    commonName: 'Tulip',
    scientificName: 'Tulipa',
    form: 'stems',
    habit: 'bulb',
    size: { width: 0.6, height: 0.5 },
    leaf: { length: 0.13, colour: '#5aa65e', autumnColour: '#5aa65e' },
    blooms: [{ shape: 'cup', colour: '#f5483f', radius: 0.05, count: 11, months: [2.5, 5] }],
  },
} satisfies Record<string, SceneSpecies>;

export const DISCIPLINES = [
  'spinning',
  'yoga',
  'pilates',
  'hiit',
  'zumba',
  'body_pump',
  'aqua',
  'other',
] as const;
export type Discipline = (typeof DISCIPLINES)[number];

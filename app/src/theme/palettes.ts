import type { Discipline } from '@releve/core';

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';
/** The colours that text and icons may take. */
export type Ink = Tone | 'text' | 'muted' | 'onFill';

type Gradient = readonly [string, string, ...string[]];

export interface Palette extends Record<Ink, string> {
  isDark: boolean;
  /** Behind everything. `surface` is a card on it, and `raised` a floating banner or a wide window's margins. */
  ground: string;
  surface: string;
  raised: string;
  /** Dividers and card borders. */
  line: string;
  /** The border of something that takes input. */
  outline: string;
  /** Violet as a ground, under `onFill`. */
  accentFill: string;
  /** The mark before a section's title. */
  tick: string;
  /** Laid over the tab bar's blur. */
  glass: string;
  scrim: string;
  /** The ground on which each tone is written. */
  tints: Record<Tone, string>;
  disciplines: Record<Discipline, string>;
  heroGradient: Gradient;
  actionGradient: Gradient;
}

const onBoth = {
  onFill: '#FFFFFF',
  accentFill: '#7438F0',
  actionGradient: ['#6A30F5', '#C22672', '#C75000'],
} as const;

export const DARK: Palette = {
  ...onBoth,
  isDark: true,
  ground: '#170F28',
  surface: '#22173A',
  raised: '#2D2149',
  line: '#382B57',
  outline: '#7D70A0',
  text: '#FAF8FF',
  muted: '#B0A7CB',
  accent: '#B9A0FF',
  success: '#6FDB9A',
  warning: '#FFAE5C',
  danger: '#FF9494',
  neutral: '#CCC5E0',
  tick: '#FF7F1F',
  glass: '#221A35E0',
  scrim: '#07040FB8',
  tints: { accent: '#362566', success: '#173A32', warning: '#44291F', danger: '#491F33', neutral: '#332950' },
  disciplines: {
    spinning: '#FFAE5C',
    yoga: '#4FD8C0',
    pilates: '#C3A6FF',
    hiit: '#FF9585',
    zumba: '#FF8FC4',
    body_pump: '#EBD25A',
    aqua: '#72C2FF',
    other: '#BDB6D3',
  },
  heroGradient: ['#4420C2', '#2C177A', '#1C1138'],
};

export const LIGHT: Palette = {
  ...onBoth,
  isDark: false,
  ground: '#F6F4FB',
  surface: '#FFFFFF',
  raised: '#EFEBF8',
  line: '#E0DAEE',
  outline: '#8A82A1',
  text: '#1F1733',
  muted: '#615978',
  accent: '#5F2BCE',
  success: '#17693B',
  warning: '#934300',
  danger: '#B42328',
  neutral: '#4F4866',
  tick: '#E56A00',
  glass: '#FFFFFFE0',
  scrim: '#1F173373',
  tints: { accent: '#ECE5FF', success: '#DFF4E7', warning: '#FFEEDB', danger: '#FDE7E7', neutral: '#EAE6F2' },
  disciplines: {
    spinning: '#9C4700',
    yoga: '#056B5E',
    pilates: '#6A35CF',
    hiit: '#B22A1B',
    zumba: '#AD1A64',
    body_pump: '#735C00',
    aqua: '#0B5FA8',
    other: '#5A536F',
  },
  heroGradient: ['#6A35EE', '#4A22BF', '#2F1787'],
};

/** A discipline's colour, thinned to a ground for its own name. */
export const washOf = (colour: string) => `${colour}1F`;

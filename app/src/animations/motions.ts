import type { ReactNode } from 'react';

export const FADE = { ms: 220 };
export const DROP = { points: 25, ms: 300 };
export const SLIDE = { points: 48, ms: 320 };

/** A list's cells are recycled rather than mounted, so a slide plays whenever one is given a new item. */
export interface SlideInProps {
  itemId: string;
  isNew: boolean;
  children: ReactNode;
}

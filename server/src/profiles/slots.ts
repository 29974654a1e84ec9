import type { Slot } from '@releve/core';

/** The same times of the week, in order, with slots that overlap or touch joined. */
export function mergeSlots(slots: readonly Slot[]): Slot[] {
  const merged: Slot[] = [];
  for (const slot of slots.toSorted((a, b) => a.weekday - b.weekday || a.startMin - b.startMin)) {
    const last = merged.at(-1);
    if (last?.weekday === slot.weekday && slot.startMin <= last.endMin) {
      last.endMin = Math.max(last.endMin, slot.endMin);
    } else {
      merged.push({ ...slot });
    }
  }
  return merged;
}

import { MINUTE_MS } from '@releve/core';
import { create } from 'zustand';

/** The time to the minute, for what changes by itself: "today", deadlines, classes that start. */
export const useClock = create(() => ({ now: new Date() }));

export const useNow = () => useClock((clock) => clock.now);

/** Ticks now and at the top of every minute, until the returned function is called. */
export function runClock() {
  let timer: ReturnType<typeof setTimeout>;
  function tick() {
    useClock.setState({ now: new Date() });
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  tick();
  return () => clearTimeout(timer);
}

import { Duration } from 'luxon';

/** A minute of the day as a clock shows it: 1110 is "18:30". */
export const minuteText = (minutes: number) =>
  Duration.fromObject({ minutes }, { numberingSystem: 'latn' }).toFormat('hh:mm');

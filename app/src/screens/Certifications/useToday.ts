import { dayIn } from '@releve/core';
import { useNow } from '../../stores/clock';
import { useMe } from '../../stores/session';

/** The day at the instructor's base, by which certifications expire. */
export const useToday = () => dayIn(useNow(), useMe().profile?.timeZone ?? 'UTC');

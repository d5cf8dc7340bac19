import { FILMS } from '../programmes/films';
import type { DemoProgramme } from '../programmes/types';

/**
 * Programmes by local start time (HH:mm), in ascending order. Each lasts until the next one.
 * An array rotates by one element a day.
 */
export type DailySchedule = Record<string, DemoProgramme | DemoProgramme[]>;

export const FAMILY_FILMS = [FILMS.summerOfBalloons, FILMS.southOfTheCape, FILMS.piano];
export const CLASSIC_FILMS = [FILMS.nightMail, FILMS.piano];
export const EVENING_FILMS = [FILMS.cityAfterDark, FILMS.southOfTheCape, FILMS.longDryRoad];
export const LATE_FILMS = [FILMS.longDryRoad, FILMS.cafe, FILMS.cityAfterDark, FILMS.nightMail];

export function markAsRepeat(programme: DemoProgramme): DemoProgramme {
  return { ...programme, isRepeat: true };
}

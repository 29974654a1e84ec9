import { createRequire } from 'node:module';
import { metresBetween } from '@releve/core';
import { describe, expect, it } from 'vitest';
import { readAddress } from './address';
import { townLabel } from './places';
import { timeZoneAt } from './timeZone';
import { candidatesOf, clearChoiceOf } from './townChoice';
import { townNameOf } from './townName';
import { allTowns, townWithCode } from './towns';

const official = createRequire(import.meta.url)('@etalab/decoupage-administratif/data/communes.json').filter(
  ({ type }) => type === 'commune-actuelle',
);
const populationOf = (towns) => towns.reduce((sum, { population = 0 }) => sum + population, 0);
const choiceFor = (text: string) => clearChoiceOf(candidatesOf(readAddress(text, undefined)));

describe('the bundled towns', () => {
  it('answer by postcode and name for 99% of the population, and never with another commune', () => {
    const answers = official.map((town) => ({
      ...town,
      found: choiceFor(`${town.codesPostaux?.[0]} ${town.nom}`)?.town.commune,
    }));
    const right = answers.filter(({ code, found }) => found === code);
    expect(populationOf(right) / populationOf(official)).toBeGreaterThan(0.99);
    // An atoll that has no position may still share its postcode with one that has.
    const wrong = answers.filter(({ code, found }) => found && found !== code && townWithCode(code));
    expect(wrong.map(({ nom }) => nom)).toEqual([]);
  });

  it('have labels that lead back to them', () => {
    const lost = allTowns().filter((town) => {
      const label = townLabel({ town, from: 0, fit: 'whole', setApart: true });
      return choiceFor(label)?.town !== town;
    });
    expect(lost.map(({ name }) => name)).toEqual([]);
  });

  it.each(['Lomme', 'Pierrefitte-sur-Seine', 'Lyon 3e', 'Pineuilh'])(
    'give a venue in %s that name',
    (city) => {
      const { lat, lng } = choiceFor(city).town;
      expect(townNameOf({ lat: lat + 0.01, lng, city })).toBe(city);
    },
  );

  it('of the mainland all lie in its time zone', () => {
    const zones = new Set(
      allTowns()
        .filter(({ code }) => code < '97')
        .map(timeZoneAt),
    );
    expect(zones).toEqual(new Set(['Europe/Paris']));
  });

  it.each([
    ['Paris 11e', { lat: 48.859, lng: 2.379 }],
    ['Lyon 3e', { lat: 45.76, lng: 4.85 }],
    ['Brest', { lat: 48.39, lng: -4.486 }],
    ['Seynod', { lat: 45.887, lng: 6.09 }],
    ['Mamoudzou', { lat: -12.78, lng: 45.228 }],
    ['Saint-Martin 978', { lat: 18.068, lng: -63.083 }],
  ])('put %s within 2 km of its town hall', (name, townHall) => {
    expect(metresBetween(choiceFor(name).town, townHall)).toBeLessThan(2000);
  });
});

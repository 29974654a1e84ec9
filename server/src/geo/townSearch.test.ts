import { addressSchema, LIMITS } from '@releve/core';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';

const app = useTestApp();
const REUNION = { baseLat: -21.0, baseLng: 55.3 };

let newcomer;
beforeEach(async () => void (newcomer = await app.account()));

const resolve = (text: string, person = newcomer) =>
  person.get(`/geo/resolve?address=${encodeURIComponent(text)}`);
const suggest = (text: string, person = newcomer) => person.get(`/geo/suggest?q=${encodeURIComponent(text)}`);
const labelsFor = async (text: string, person = newcomer) =>
  (await suggest(text, person)).body.items.map(({ label }) => label);

describe('resolving with no street loaded', () => {
  it.each([
    ['st etienne', 'Saint-Étienne (42)'],
    ['SAINT-ÉTIENNE', 'Saint-Étienne (42)'],
    ['Saint-E\u0301tienne', 'Saint-Étienne (42)'],
    ['42000', 'Saint-Étienne (42000)'],
    ['l’Haÿ les roses', "L'Haÿ-les-Roses (94240)"],
    ['marcq en baroeul', 'Marcq-en-Barœul (59700)'],
    ['Ivry s/ Seine', 'Ivry-sur-Seine (94200)'],
    ['Lyon 3', 'Lyon 3e (69003)'],
    ['Lyon 03', 'Lyon 3e (69003)'],
    ['Lyon 1er arrondissement', 'Lyon 1er (69001)'],
    ['75011', 'Paris 11e (75011)'],
    ['75 011 PARIS', 'Paris 11e (75011)'],
    ['Paris 11e', 'Paris 11e (75011)'],
    ['Paris 11 ème', 'Paris 11e (75011)'],
    ['Paris XIe', 'Paris 11e (75011)'],
    ['Paris, Île-de-France, France', 'Paris (75)'],
    ['Marseille cedex 08', 'Marseille (13)'],
    ['Marseille (13)', 'Marseille (13)'],
    ['Marseille 13', 'Marseille 13e (13013)'],
    ['Saint-Denis', 'Saint-Denis (93)'],
    ['Saint-Denis 974', 'Saint-Denis (974)'],
    ['Saint-Denis de la Réunion', 'Saint-Denis (974)'],
    ['Fort de France', 'Fort-de-France (972)'],
    ['Ajaccio 2A', 'Ajaccio (2A)'],
    ['Cherbourg', 'Cherbourg-en-Cotentin (50)'],
    ['13100 Aix', 'Aix-en-Provence (13100)'],
    ['92400 La Défense', 'Courbevoie (92400)'],
    ['74600 Seynod', 'Seynod (74600)'],
    ['Viré', 'Viré (71260)'],
    ["Pont-l'Évêque", "Pont-l'Évêque (14130)"],
    ['Vaux-sur-Vienne', 'Vaux-sur-Vienne (86220)'],
  ])('reads %j as %s', async (text, label) => {
    expect((await resolve(text)).body).toMatchObject({ label, precision: 'town' });
  });

  it.each([
    ['12 rue de Paris, 69003 Lyon', 'Lyon 3e'],
    ['12 rue de Paris 69003', 'Lyon 3e'],
    ['12 rue de Lyon Paris', 'Paris'],
    ['Club Forme, 4 RUE DU PORT BP 12 44021 NANTES CEDEX 1', 'Nantes'],
    ['4 rue du Port CS 75011 Nantes', 'Nantes'],
    ['3 rue Saint-Pierre Caen', 'Caen'],
    ['12 Grande Rue Besançon', 'Besançon'],
    ['1 avenue Foch à Metz', 'Metz'],
    ['2 rue Gambetta Le Mans', 'Le Mans'],
    ['rue de Poitiers, Vienne', 'Vienne'],
    ['5 rue Victor Hugo Vannes', 'Vannes'],
    ['12 rue Pasteur Colmar', 'Colmar'],
    ['5 rue Victor Hugo Meylan 38', 'Meylan'],
    ['5 rue Victor Hugo Meylan Isère', 'Meylan'],
    ['3 rue des Lilas, Ambronay', 'Ambronay'],
    ['3 rue des Lilas, Saint-Nazaire', 'Saint-Nazaire'],
    ['3 rue des Lilas, Rue, Somme', 'Rue'],
    ['3 rue des Lilas, 01400 Châtillon', 'Châtillon-sur-Chalaronne'],
    ['8 rue Haute, 75011 Paris, 2e étage', 'Paris 11e'],
  ])('keeps %j as typed, at the centre of %s', async (text, city) => {
    const { lat, lng } = (await resolve(city)).body;
    expect((await resolve(text)).body).toEqual({
      label: text,
      city,
      lat,
      lng,
      precision: 'town',
      timeZone: 'Europe/Paris',
    });
  });

  it.each([
    'zzzz qqqq',
    '???',
    'de la',
    '12',
    '00000',
    'Bruxelles',
    '12 rue de Paris',
    '12 rue Victor Hugo',
    'rue du Faubourg Saint-Antoine',
    'avenue Vincent Auriol',
    'rue Anatole France',
    'rue Louis Blanc',
    '4 Grande Rue',
    '75011 Lyon',
    'Lyon 75011',
    'Lyon (75)',
    'Paris 21e',
    'Rue Claire Fontaine',
    '12 rue des Petits Moulins',
    '12 impasse du Château Gaillard',
    '12 rue Pont-Dijon',
    '12 rue des 3 Tours',
    '12 route des Étangs à Suresnes',
    'rue de la Somme',
    '12, La Forge',
    '12 bis Vannes',
    'Le Collet',
  ])('finds nothing rather than a wrong town for %j', async (text) => {
    expect(outcomeOf(await resolve(text))).toBe('404 address_not_found');
  });

  it.each([
    '3 rue des Lilas, Saint-Denis',
    '3 rue des Lilas Saint-Denis',
    '3 rue des Lilas, Saint-Louis',
    '3 rue des Lilas, Sainte-Colombe',
    '3 rue des Lilas, 01400',
    '3 rue des Lilas, Aix',
    '3 rue des Lilas, Boulogne',
    'Aix',
  ])('asks which town %j means, and takes any that it suggests', async (text) => {
    expect(outcomeOf(await resolve(text))).toBe('422 address_ambiguous');
    const { items } = (await suggest(text)).body;
    expect(items.length).toBeGreaterThan(1);
    for (const place of items) expect((await resolve(place.label)).body).toEqual(place);
  });

  it("takes a small town run on after a street only near one's base, unless its name is a common one", async () => {
    const grenoblois = await app.instructor({ baseLat: 45.19, baseLng: 5.72 });
    expect(outcomeOf(await resolve('5 rue Foch Meylan'))).toBe('404 address_not_found');
    expect((await resolve('5 rue Foch Meylan', grenoblois)).body.city).toBe('Meylan');
    expect(outcomeOf(await resolve('Rue Claire Fontaine', grenoblois))).toBe('404 address_not_found');
  });

  it.each([
    ['Saint-Denis 974', 'Indian/Reunion'],
    ['97110', 'America/Guadeloupe'],
    ['Cayenne', 'America/Cayenne'],
    ['Mamoudzou', 'Indian/Mayotte'],
    ['Nouméa', 'Pacific/Noumea'],
    ['Papeete', 'Pacific/Tahiti'],
  ])('gives %s its own time zone', async (text, timeZone) => {
    expect((await resolve(text)).body.timeZone).toBe(timeZone);
  });

  it("prefers the namesake near one's base", async () => {
    const islander = await app.instructor(REUNION);
    expect((await resolve('3 rue des Lilas, Saint-Denis', islander)).body.timeZone).toBe('Indian/Reunion');
    const parisian = await app.instructor({ baseLat: 48.86, baseLng: 2.35 });
    expect((await resolve('3 rue des Lilas, Saint-Denis', parisian)).body.timeZone).toBe('Europe/Paris');
    expect((await resolve('Saint-Denis 93', islander)).body.timeZone).toBe('Europe/Paris');
  });
});

describe('suggesting with no street loaded', () => {
  it.each([
    ['ly', 'Lyon (69)'],
    ['st eti', 'Saint-Étienne (42)'],
    ['saint-de', 'Saint-Denis (93)'],
    ['sur', 'Suresnes (92150)'],
    ['mal', 'Malakoff (92240)'],
    ['aix', 'Aix-en-Provence (13)'],
    ['6900', 'Lyon 3e (69003)'],
    ['12 rue des Lilas, nante', '12 rue des Lilas, Nantes (44)'],
    ['12 rue des Lilas, Mont', '12 rue des Lilas, Montpellier (34)'],
    ['12 rue de Paris 69003 Ly', '12 rue de Paris, Lyon 3e (69003)'],
    ['3 rue des Lilas Ambronay', '3 rue des Lilas, Ambronay (01500)'],
  ])('starts %j with %s', async (text, label) => {
    expect((await labelsFor(text))[0]).toBe(label);
  });

  it.each([
    ['Boulogne', 'Boulogne-Billancourt'],
    ['Neuilly', 'Neuilly-sur-Seine'],
    ['Saint-Maur', 'Saint-Maur-des-Fossés'],
  ])('offers a Parisian the town that goes by %j before the village of that name', async (name, city) => {
    const parisian = await app.instructor({ baseLat: 48.86, baseLng: 2.35 });
    const cities = (await suggest(`3 rue des Lilas, ${name}`, parisian)).body.items.map(
      (place) => place.city,
    );
    expect(cities[0]).toBe(city);
    expect(cities).toContain(name);
  });

  it('offers the namesakes that resolving cannot choose between, eight at most', async () => {
    const labels = await labelsFor('3 rue des Lilas, Sainte-Colombe');
    expect(new Set(labels).size).toBe(LIMITS.suggestions);
    for (const label of labels) expect(label).toMatch(/^3 rue des Lilas, Sainte-Colombe.* \(\d+\)$/);
  });

  it.each(['zzzz qqqq', '12', '12 rue', '12 rue de Paris', '%'])('has nothing for %j', async (text) => {
    expect(await labelsFor(text)).toEqual([]);
  });
});

describe('what may be sent', () => {
  it('takes an address pasted over several lines', async () => {
    expect((await resolve('4 rue du Port\n44000 Nantes\n')).body.label).toBe('4 rue du Port 44000 Nantes');
  });

  it.each([
    ['  ', 'required'],
    ['Ly\0on', 'forbidden_character'],
    ['a'.repeat(LIMITS.addressLength + 1), 'too_long'],
  ])('refuses a bad text with its cause', async (text, cause) => {
    expect((await resolve(text)).body.error.fields).toEqual({ address: cause });
    expect((await suggest(text)).body.error.fields).toEqual({ q: cause });
  });

  it('never suggests a label that a form would refuse', async () => {
    const [label] = await labelsFor(`${'x'.repeat(LIMITS.addressLength - 7)}, nante`);
    expect(addressSchema.parse(label)).toMatch(/x, Nantes \(44\)$/);
  });

  it('answers any mix of address words', async () => {
    const piece = fc.constantFrom(
      ...'12 bis rue de la st Paris indre loire 75011 974 3e cedex France'.split(' '),
      ...[',', '(', '-', "'", '%', '_', '\\', '½', '😀', '\u0301', 'constructor', '__proto__'],
    );
    await fc.assert(
      fc.asyncProperty(fc.array(piece, { minLength: 1, maxLength: 20 }), async (pieces) => {
        // Accents alone draw nothing, and are refused like an empty text.
        fc.pre(pieces.some((text) => text !== '\u0301'));
        expect((await suggest(pieces.join(' '))).status).toBe(200);
        expect([200, 404, 422]).toContain((await resolve(pieces.join(' '))).status);
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});

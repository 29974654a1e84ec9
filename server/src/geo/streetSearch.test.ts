import { beforeEach, describe, expect, it } from 'vitest';
import { addressLine, useAddressFiles } from '../../test/addressFiles';
import { useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';

const app = useTestApp();
const { load } = useAddressFiles(app);

const LECLERC = 'Avenue du Général Leclerc';

let newcomer;
beforeEach(async () => {
  newcomer = await app.account();
  await load([
    addressLine('2', LECLERC, 'nantes', 47.202, -1.55),
    addressLine('12', LECLERC, 'nantes', 47.212, -1.55),
    addressLine('12 bis', LECLERC, 'nantes', 47.2125, -1.55),
    addressLine('14 B', LECLERC, 'nantes', 47.214, -1.55),
    addressLine('4', 'Rue du Port', 'nantes', 47.22, -1.56),
    addressLine('4', 'Rue Port', 'nantes', 47.23, -1.56),
    addressLine('99999', "Place de l'Horloge (RD 9)", 'nantes', 47.24, -1.57),
    addressLine('5', 'Rue Longue', 'paris6', 48.85, 2.33),
    addressLine('205', 'Rue Longue', 'paris15', 48.84, 2.3),
    addressLine('4', 'Rue du Port', 'ambronay', 46.0, 5.36),
    addressLine('1', "Rue de l'Église", 'annecy', 45.9, 6.12),
    addressLine('1', "Rue de l'Église", 'seynod', 45.88, 6.09),
    addressLine('7', 'Rue des Filaos', 'saintDenisReunion', -20.88, 55.45),
  ]);
});

const resolve = (text: string) => newcomer.get(`/geo/resolve?address=${encodeURIComponent(text)}`);
const suggest = async (text: string, person = newcomer) =>
  (await person.get(`/geo/suggest?q=${encodeURIComponent(text)}`)).body.items;
const labelsFor = async (text: string, person = newcomer) =>
  (await suggest(text, person)).map(({ label }) => label);

describe('resolving with streets loaded', () => {
  it('finds that very house, however it is typed', async () => {
    for (const text of [
      '12 bis av. du Gal Leclerc, Nantes',
      '12BIS AVENUE GENERAL LECLERC 44000 NANTES',
      '12 bis, avenue du Général-Leclerc nantes',
      'Studio 21, 12 bis av Gal Leclerc bât. C, BP 12, 44021 Nantes Cedex 1',
      '12 bis av. du Gal Leclerc',
    ]) {
      expect((await resolve(text)).body, text).toEqual({
        label: `12 bis ${LECLERC}, 44000 Nantes`,
        lat: 47.2125,
        lng: -1.55,
        city: 'Nantes',
        timeZone: 'Europe/Paris',
        precision: 'number',
      });
    }
  });

  it('tells streets, stretches and houses apart', async () => {
    for (const [text, label, lat, precision] of [
      ['12-14 av. Gal Leclerc, Nantes', `12 ${LECLERC}, 44000 Nantes`, 47.212, 'number'],
      ['14 bis av. Gal Leclerc, Nantes', `14 bis ${LECLERC}, 44000 Nantes`, 47.214, 'number'],
      ['90 av. Gal Leclerc, Nantes', `90 ${LECLERC}, 44000 Nantes`, 47.2125, 'street'],
      ['4 rue du Port, Nantes', '4 Rue du Port, 44000 Nantes', 47.22, 'number'],
      ['4 rue Port, Nantes', '4 Rue Port, 44000 Nantes', 47.23, 'number'],
      ['4 rue du Port Ambronay', '4 Rue du Port, 01500 Ambronay', 46, 'number'],
      ['pl. de l’Horloge, Nantes', "Place de l'Horloge (RD 9), 44000 Nantes", 47.24, 'street'],
      ['205 rue Longue, Paris', '205 Rue Longue, 75015 Paris 15e', 48.84, 'number'],
      ['5 rue Longue, 75020 Paris', '5 Rue Longue, 75006 Paris 6e', 48.85, 'number'],
      ["1 rue de l'Église, Annecy", "1 Rue de l'Église, 74000 Annecy", 45.9, 'number'],
      ["1 rue de l'Église, 74600 Annecy", "1 Rue de l'Église, 74600 Seynod", 45.88, 'number'],
      ["1 rue de l'Église, Seynod", "1 Rue de l'Église, 74600 Seynod", 45.88, 'number'],
    ]) {
      expect((await resolve(text)).body, text).toMatchObject({ label, lat, precision });
      expect((await resolve(label)).body, label).toMatchObject({ label, lat, precision });
    }
  });

  it('stays in the town that was typed when the street is only elsewhere, or only alike', async () => {
    for (const [text, city] of [
      ['4 rue du Port, Rennes', 'Rennes'],
      ['4 rue du Port Neuf, Nantes', 'Nantes'],
      ['4 quai du Port, Nantes', 'Nantes'],
    ]) {
      expect((await resolve(text)).body).toMatchObject({ label: text, city, precision: 'town' });
    }
  });

  it('does not guess the town of a street that several have, nor overrule an unknown town', async () => {
    expect(outcomeOf(await resolve('4 rue du Port'))).toBe('404 address_not_found');
    expect(outcomeOf(await resolve('5 rue Longue, Zzzz'))).toBe('404 address_not_found');
  });

  it('prefers a loaded street to the city that its name ends with', async () => {
    await load([addressLine('3', 'Rue Hector Bordeaux', 'nantes', 47.25, -1.55)]);
    expect((await resolve('3 rue Hector Bordeaux')).body.label).toBe('3 Rue Hector Bordeaux, 44000 Nantes');
    await load([addressLine('3', 'Rue Hector Bordeaux', 'annecy', 45.9, 6.12)]);
    expect(outcomeOf(await resolve('3 rue Hector Bordeaux'))).toBe('404 address_not_found');
  });

  it('lets the street choose between namesakes once both are loaded', async () => {
    expect(outcomeOf(await resolve('7 rue des Filaos, Saint-Denis'))).toBe('422 address_ambiguous');
    await load([addressLine('1', 'Rue du Canal', 'saintDenis', 48.93, 2.35)]);
    expect((await resolve('7 rue des Filaos, Saint-Denis')).body.timeZone).toBe('Indian/Reunion');
  });
});

describe('suggesting with streets loaded', () => {
  it('keeps the house in view from the first letters of its street', async () => {
    const text = '12 bis avenue du général leclerc, 44000 nantes';
    const missedAt = [];
    for (let length = text.indexOf('né'); length <= text.length; length++) {
      const typed = text.slice(0, length);
      if (!(await labelsFor(typed)).includes(`12 bis ${LECLERC}, 44000 Nantes`)) missedAt.push(typed);
    }
    expect(missedAt).toEqual([]);
  });

  it('finds a street by any of its words, and a town by its first letters', async () => {
    expect((await labelsFor('12 av lecl'))[0]).toBe(`12 ${LECLERC}, 44000 Nantes`);
    expect(await labelsFor('4 rue du port ambr')).toEqual(['4 Rue du Port, 01500 Ambronay']);
    expect(await labelsFor('7 rue des fil')).toEqual(['7 Rue des Filaos, 97400 Saint-Denis']);
  });

  it("puts first the streets near one's base, and the stretch that has the house", async () => {
    const villager = await app.instructor({ baseLat: 46.0, baseLng: 5.36 });
    expect((await labelsFor('4 rue du po', villager))[0]).toBe('4 Rue du Port, 01500 Ambronay');
    expect((await suggest('4 rue du po'))[0].city).toBe('Nantes');
    expect(await suggest('205 rue longue, paris')).toMatchObject([
      { city: 'Paris 15e', precision: 'number' },
      { city: 'Paris 6e', precision: 'street' },
    ]);
  });

  it('still offers a town whose namesake alone has the street', async () => {
    expect((await labelsFor('7 rue des Filaos, Saint-Denis')).slice(0, 2)).toEqual([
      '7 rue des Filaos, Saint-Denis (93)',
      '7 Rue des Filaos, 97400 Saint-Denis',
    ]);
  });

  it('does so too for towns that go by the same first word', async () => {
    await load([addressLine('3', 'Rue des Lilas', 'boulogneSurMer', 50.72, 1.61)]);
    expect((await labelsFor('3 rue des Lilas, Boulogne')).slice(0, 2)).toEqual([
      '3 rue des Lilas, Boulogne-Billancourt (92100)',
      '3 Rue des Lilas, 62200 Boulogne-sur-Mer',
    ]);
  });
});

import { beforeEach, describe, expect, it } from 'vitest';
import { addressLine, useAddressFiles } from '../../test/addressFiles';
import { useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';

const app = useTestApp();
const { load } = useAddressFiles(app);

let newcomer;
beforeEach(async () => void (newcomer = await app.account()));

const resolve = (text: string, person = newcomer) =>
  person.get(`/geo/resolve?address=${encodeURIComponent(text)}`);
const labelsOf = (places) => places.map(({ label }) => label);
const labelsFor = async (text: string, person = newcomer) =>
  labelsOf((await person.get(`/geo/suggest?q=${encodeURIComponent(text)}`)).body.items);

// Nearer to the centre of Rezé than to that of Nantes.
const SOUTH_NANTES = { baseLabel: '1 rue du Sud, Nantes', baseLat: 47.19, baseLng: -1.55 };

describe('with no street loaded', () => {
  it.each([
    ['Marseile', 'Marseille (13)'],
    ['Montpelier', 'Montpellier (34)'],
    ['Boulogne Bilancourt', 'Boulogne-Billancourt (92100)'],
    ['Boulogne Bilanc', 'Boulogne-Billancourt (92100)'],
    ['Marseile 8e', 'Marseille 8e (13008)'],
    ['Lyno', 'Lyon (69)'],
    ['lehavre', 'Le Havre (76)'],
    ['StEtienne', 'Saint-Étienne (42)'],
    ['3 rue Haute, Tuolouse', '3 rue Haute, Toulouse (31)'],
    ['3 rue des Lilas Tuolouse', '3 rue des Lilas, Toulouse (31)'],
    ['3 rue Haute, 01500 Ambronnay', '3 rue Haute, Ambronay (01500)'],
    ['3 rue Haute, 96003 Lyon', '3 rue Haute, Lyon (69)'],
    ['Marseilles', 'Marseille (13)'],
  ])('suggests for %j the town %s, and does not take it', async (text, label) => {
    expect((await labelsFor(text))[0]).toBe(label);
    expect(outcomeOf(await resolve(text))).toBe('404 address_not_found');
  });

  it("asks before taking a village whose name is one slip from a far likelier town's", async () => {
    const coach = await app.instructor({ baseLabel: 'Rennes', baseLat: 48.11, baseLng: -1.68 });
    for (const [town, person, meant] of [
      ['Marseilles', newcomer, 'Marseille (13)'],
      ['Lyons', newcomer, 'Lyon (69)'],
      ['Vennes', coach, 'Rennes (35)'],
    ]) {
      expect(outcomeOf(await resolve(`3 rue Haute, ${town}`, person)), town).toBe('422 address_ambiguous');
      expect((await labelsFor(`3 rue Haute, ${town}`, person))[0]).toBe(`3 rue Haute, ${meant}`);
    }
    expect((await resolve('3 rue Haute, Vennes')).body.city).toBe('Vennes');
    expect((await resolve('3 rue Haute, 25390 Vennes', coach)).body.city).toBe('Vennes');
  });

  it('takes, among the towns of a postcode, the one whose name begins as typed', async () => {
    expect((await resolve('16, place Gambetta 62170 Montreuil')).body.city).toBe('Montreuil-sur-Mer');
  });

  it("suggests a street alone in the base's town, and does not take it", async () => {
    const coach = await app.instructor(SOUTH_NANTES);
    expect(await labelsFor('12 rue des Lilas', coach)).toEqual(['12 rue des Lilas, Nantes (44)']);
    expect(outcomeOf(await resolve('12 rue des Lilas', coach))).toBe('404 address_not_found');
    expect(await labelsFor('12 rue des Lilas Rennes', coach)).toEqual(['12 rue des Lilas, Rennes (35)']);

    const unlabelled = await app.instructor({ ...SOUTH_NANTES, baseLabel: 'Chez moi' });
    expect(await labelsFor('12 rue des Lilas', unlabelled)).toEqual(['12 rue des Lilas, Rezé (44400)']);
  });
});

describe('with streets loaded', () => {
  const OBERKAMPF = '8 Rue Oberkampf, 75011 Paris 11e';
  const LECLERC = '12 Avenue du Général Leclerc, 75014 Paris 14e';
  const PAIX = '3 Rue de la Paix, 75011 Paris 11e';

  beforeEach(async () => {
    await load([
      addressLine('8', 'Rue Oberkampf', 'paris11', 48.861, 2.37),
      addressLine('3', 'Rue de la Paix', 'paris11', 48.862, 2.37),
      addressLine('5', 'Rue Martel', 'paris11', 48.863, 2.37),
      addressLine('5', 'Rue Marcel', 'paris11', 48.864, 2.37),
      addressLine('5', 'Rue Martel Dupont', 'paris11', 48.865, 2.37),
      addressLine('12', 'Avenue du Général Leclerc', 'paris14', 48.83, 2.33),
    ]);
  });

  /** What is offered in place of the town's centre, which is all that was taken. */
  async function correctionsOf(text: string) {
    const { body } = await resolve(text);
    expect(body, text).toMatchObject({ label: text, precision: 'town' });
    return labelsOf(body.corrections ?? []);
  }

  it('suggests the street after one slip, and takes only its town', async () => {
    for (const [street, label] of [
      ['8 rue Oberkmpf', OBERKAMPF],
      ['8 rue berkampf', OBERKAMPF],
      ['8 rue Oberkamp', OBERKAMPF],
      ['8 rue Oberrkampf', OBERKAMPF],
      ['8 rue Obekrampf', OBERKAMPF],
      ['8 rue Oberkanpf', OBERKAMPF],
      ['8 Oberkanpf', OBERKAMPF],
      ['8 reu Oberkampf', OBERKAMPF],
      ['8 rueOberkampf', OBERKAMPF],
      ['3 rue de la Piax', PAIX],
      ['3 rue dela Paix', PAIX],
      ['3 rue dr la Paix', PAIX],
      ['12 av. Leclrec', LECLERC],
      ['12 av. du GénéralLeclerc', LECLERC],
    ]) {
      for (const text of [`${street}, 75011 Paris`, `${street} paris`]) {
        expect((await labelsFor(text))[0], text).toBe(label);
        expect(await correctionsOf(text), text).toEqual([label]);
      }
    }
  });

  it('suggests it with no town, or with a slip in the town', async () => {
    for (const text of [
      '8 rue Oberkanpf',
      '8 rue Obrekam',
      '8 rue Oberkampf, Prais',
      '8 rue Oberkampf Prais',
      '8 rue OberkampfParis',
    ])
      expect((await labelsFor(text))[0], text).toBe(OBERKAMPF);
  });

  it('offers both of two close streets, and none for a name that is close to nothing', async () => {
    const both = ['5 Rue Marcel, 75011 Paris 11e', '5 Rue Martel, 75011 Paris 11e'];
    expect(await correctionsOf('5 rue Marel, Paris')).toEqual(both);
    expect(await labelsFor('5 rue Marel, Paris')).toEqual(
      expect.arrayContaining([...both, '5 rue Marel, Paris (75)']),
    );
    expect(await correctionsOf('5 rue des Lilas, Paris')).toEqual([]);
  });

  it('takes a street that is spelt right, whatever surrounds it', async () => {
    for (const text of [
      '8 rue Oberkampf au fond de la cour, 75011 Paris',
      '8 rue Oberkampf Club Forme Plus, 75011 Paris',
      '8 rue Oberkampf Gymnasia 75011 Paris',
      '8 rue Oberkampf angle avenue du Général Leclerc, Paris',
      '8 rue Oberkampf 2ème étage, Paris',
      '8rue Oberkampf, 75011Paris',
      '8 rue Oberkampf75011 Paris',
    ]) {
      expect((await resolve(text)).body, text).toMatchObject({ label: OBERKAMPF, precision: 'number' });
      expect((await labelsFor(text))[0], text).toBe(OBERKAMPF);
    }
  });

  it('takes a street followed by one word if its arrondissement confirms it, for want of the house', async () => {
    const label = '90 Rue Oberkampf, 75011 Paris 11e';
    expect((await resolve('90 rue Oberkampf Gymnasia, 75011 Paris')).body.label).toBe(label);
    expect((await resolve('90 rue Oberkampf 2e étage, Paris')).body.label).toBe(label);
    expect(await correctionsOf('90 rue Oberkampf Gymnasia, Paris')).toEqual([label]);
  });

  it("offers a street that follows a club's name with no comma or number", async () => {
    const [text, label] = ['Gymnasia rue Oberkampf, 75011 Paris', 'Rue Oberkampf, 75011 Paris 11e'];
    expect((await labelsFor(text))[0]).toBe(label);
    expect(await correctionsOf(text)).toEqual([label]);
  });

  it('only offers an inexact name that lies outside the arrondissement typed', async () => {
    expect(await correctionsOf('12 av. Leclerc, 75019 Paris')).toEqual([LECLERC]);
    expect(await correctionsOf('8 rue Oberkampf Club Forme, Paris 19')).toEqual([OBERKAMPF]);
  });

  it("only offers a name without its rank when that is one slip from another street's", async () => {
    await load([addressLine('12', 'Avenue Leclert', 'paris14', 48.82, 2.33)]);
    expect(await correctionsOf('12 av. Leclerc, 75014 Paris')).toEqual([
      LECLERC,
      expect.stringContaining('Leclert'),
    ]);
  });

  it('only offers a street when what follows may be the rest of a name', async () => {
    expect(await correctionsOf('8 rue Oberkampf Prolongée, Paris')).toEqual([OBERKAMPF]);
    expect((await correctionsOf('5 rue Martel Dupnot, Paris'))[0]).toMatch(/Martel Dupont/);
  });

  it('takes a name without its rank while only one street can be meant', async () => {
    const text = '12 av. Leclerc, 75014 Paris';
    expect((await resolve(text)).body).toMatchObject({ label: LECLERC, precision: 'number' });
    await load([addressLine('1', 'Avenue du Maréchal Leclerc', 'paris14', 48.82, 2.33)]);
    expect(await correctionsOf(text)).toEqual([LECLERC, expect.stringContaining('Maréchal')]);
  });

  it("suggests the base's town before streets far away, until its own are loaded", async () => {
    const coach = await app.instructor(SOUTH_NANTES);
    expect(await labelsFor('3 rue de la Paix', coach)).toEqual(['3 rue de la Paix, Nantes (44)', PAIX]);
    await load([addressLine('1', 'Rue du Sud', 'nantes', 47.19, -1.55)]);
    expect(await labelsFor('3 rue de la Paix', coach)).toEqual([PAIX]);
    expect(outcomeOf(await resolve('3 rue de la Paix', coach))).toBe('404 address_not_found');
  });

  it("takes a nearby street typed alone only once the base's town is known to lack it", async () => {
    const coach = await app.instructor({ baseLabel: '93200 Saint-Denis', baseLat: 48.93, baseLng: 2.35 });
    expect(await labelsFor('3 rue de la Paix', coach)).toEqual([PAIX, '3 rue de la Paix, Saint-Denis (93)']);
    expect(outcomeOf(await resolve('3 rue de la Paix', coach))).toBe('404 address_not_found');
    await load([addressLine('1', 'Rue du Canal', 'saintDenis', 48.93, 2.35)]);
    expect((await resolve('3 rue de la Paix', coach)).body.label).toBe(PAIX);
  });
});

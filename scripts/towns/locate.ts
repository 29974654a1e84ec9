import type { Point } from '@releve/core';
import { keyOfName } from '../../server/src/geo/words';
import { intercommunalities, settlements, type OfficialTown, type Settlement } from './sources';

const round = (degrees: number) => Number(degrees.toFixed(5));

function centreOf(points: Point[]): Point | undefined {
  if (points.length === 0) return undefined;
  const mean = (axis: keyof Point) =>
    round(points.reduce((sum, point) => sum + point[axis], 0) / points.length);
  return { lat: mean('lat'), lng: mean('lng') };
}

function indexBy<Item>(items: Item[], keysOf: (item: Item) => string[]) {
  const index = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of keysOf(item)) index.set(key, [...(index.get(key) ?? []), item]);
  }
  return (key: string) => index.get(key) ?? [];
}

/** "Paris 11 Popincourt", "Lyon 03" and "Lyon 3e Arrondissement" all keep their city and number only. */
const nameKey = (department: string, name: string) =>
  `${department} ${keyOfName(name).replace(/^(paris|lyon|marseille) 0?(\d+).*/, '$1 $2')}`;

/** Finds where GeoNames puts a town: under its name, or else at the largest place that bears its code. */
export function gazetteer(): (town: OfficialTown) => Settlement | undefined {
  const all = settlements();
  const byCode = indexBy(all, ({ code }) => (code ? [code] : []));
  const byName = indexBy(all, ({ department, name }) => [nameKey(department, name)]);
  return (town) => {
    const namesakes = byName(nameKey(town.departement, town.nom));
    if (town.type === 'arrondissement-municipal') return namesakes[0];
    const codes = [town.code, town.chefLieu, ...(town.anciensCodes ?? [])].flatMap((code) => code ?? []);
    // A namesake without a code of its own may be a hamlet at the other end of the department.
    return (
      namesakes.find(({ code }) => code !== undefined && codes.includes(code)) ??
      byCode(town.code)[0] ??
      town.anciensCodes?.flatMap(byCode)[0] ??
      namesakes.find(({ code }) => code === undefined)
    );
  };
}

/** For a village that GeoNames lacks: amid the known communes of its postcode, or else of its intercommunality. */
export function estimator(communes: OfficialTown[], known: Map<string, Point | undefined>) {
  const byPostcode = indexBy(communes, ({ codesPostaux = [] }) => codesPostaux);
  const groupsOf = indexBy(intercommunalities(), ({ membres }) => membres.map(({ code }) => code));
  const amid = (towns: { code: string }[]) => centreOf(towns.flatMap(({ code }) => known.get(code) ?? []));
  return ({ code, codesPostaux = [] }: OfficialTown) =>
    amid(codesPostaux.flatMap(byPostcode)) ?? amid(groupsOf(code).flatMap(({ membres }) => membres));
}

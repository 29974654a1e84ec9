import type { Point } from '@releve/core';
import type { Town, TownTable } from '../../server/src/geo/townTable';
import { keyOfName } from '../../server/src/geo/words';
import { estimator, gazetteer } from './locate';
import { departments, officialTowns, regions, type OfficialTown } from './sources';

const townAt = ({ lat, lng }: Point, official: OfficialTown): Town => ({
  code: official.code,
  commune: official.commune ?? official.chefLieu ?? official.code,
  name: official.nom.replace(/ Arrondissement$/, ''),
  key: keyOfName(official.nom),
  postcodes: official.codesPostaux ?? [],
  population: official.population ?? 0,
  lat,
  lng,
});

function areas(): TownTable['areas'] {
  const all = departments();
  return [
    ...all.map(({ nom, code }) => ({ key: keyOfName(nom), departments: [code] })),
    ...regions().map(({ nom, code }) => ({
      key: keyOfName(nom),
      departments: all.filter(({ region }) => region === code).map((department) => department.code),
    })),
  ];
}

/** Joins the official list of communes, which has no coordinates, to GeoNames. */
export function deriveTownTable(): TownTable {
  const official = officialTowns();
  const ofType = (...types: OfficialTown['type'][]) => official.filter(({ type }) => types.includes(type));
  const current = ofType('commune-actuelle');
  const locate = gazetteer();
  const known = new Map(current.map((town) => [town.code, locate(town)]));
  const estimate = estimator(current, known);

  const communes = new Map<string, Town>();
  for (const town of current) {
    const point = known.get(town.code) ?? estimate(town);
    if (point) communes.set(town.code, townAt(point, town));
  }

  const districts = ofType('arrondissement-municipal').map((district) => {
    const point = locate(district);
    if (!point) throw new Error(`GeoNames has no point for ${district.nom}.`);
    return townAt(point, district);
  });

  const formerCommunes = ofType('commune-deleguee', 'commune-associee').flatMap((former) => {
    const commune = communes.get(former.chefLieu ?? '');
    if (!commune || keyOfName(commune.name) === keyOfName(former.nom)) return [];
    const own = locate(former);
    return {
      ...townAt(own ?? commune, former),
      postcodes: commune.postcodes,
      population: own?.population ?? 0,
    };
  });

  const successors = Object.fromEntries(
    current.flatMap(({ code, anciensCodes = [] }) => anciensCodes.map((former) => [former, code])),
  );
  return { communes: [...communes.values()], districts, formerCommunes, successors, areas: areas() };
}

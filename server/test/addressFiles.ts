import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import type { Database } from '../src/database/database';
import { importAddresses } from '../src/geo/addressImport';
import { scratchFolder } from './processes';

export const HEADER =
  'id;numero;rep;nom_voie;code_postal;code_insee;nom_commune;code_insee_ancienne_commune;lon;lat';

const TOWNS = {
  nantes: '44000;44109;Nantes;',
  paris6: '75006;75106;Paris 6e Arrondissement;',
  paris11: '75011;75111;Paris 11e Arrondissement;',
  paris14: '75014;75114;Paris 14e Arrondissement;',
  paris15: '75015;75115;Paris 15e Arrondissement;',
  ambronay: '01500;01007;Ambronay;',
  annecy: '74000;74010;Annecy;74010',
  seynod: '74600;74010;Annecy;74268',
  boulogneSurMer: '62200;62160;Boulogne-sur-Mer;',
  saintDenis: '93200;93066;Saint-Denis;',
  saintDenisReunion: '97400;97411;Saint-Denis;',
};

/** A made-up row in the layout of the Base Adresse Nationale. `house` is "12" or "12 bis". */
export function addressLine(
  house: string,
  street: string,
  town: keyof typeof TOWNS,
  lat: number,
  lng: number,
) {
  const [digits, suffix = ''] = house.split(' ');
  return `;${digits};${suffix};${street};${TOWNS[town]};${lng};${lat}`;
}

export const csvOf = (lines: string[]) => `${[HEADER, ...lines].join('\n')}\n`;

/** Writes and imports files in a folder that goes when the test file ends. */
export function useAddressFiles(app: { database: Database }) {
  const folder = scratchFolder();
  afterAll(() => rmSync(folder, { recursive: true }));

  function write(content: string | Buffer, name = 'addresses.csv') {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
  }
  /** Resolves with the lines reported. */
  async function importPaths(...paths: string[]) {
    const reported: string[] = [];
    await importAddresses(app.database, paths, (line) => reported.push(line.replace(`${folder}/`, '')));
    return reported;
  }
  return { folder, write, importPaths, load: (lines: string[]) => importPaths(write(csvOf(lines))) };
}

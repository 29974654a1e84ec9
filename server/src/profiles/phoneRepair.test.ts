import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { phoneSchema } from '@releve/core';
import { sql } from 'drizzle-orm';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import { rowsOf } from '../database/database';
import { MIGRATIONS_FOLDER } from '../packaged';

const app = useTestApp();

const migration = readdirSync(MIGRATIONS_FOLDER).find((name) => name.endsWith('_repair_phones.sql'));

/** Runs the migration on a temporary table, which hides the real one. */
const repaired = (phones) =>
  app.database.transaction(async (tx) => {
    await tx.execute(sql`create temporary table profiles (id serial, phone text) on commit drop`);
    await tx.execute(sql`insert into profiles (phone) select string_to_table(${phones.join()}, ',', '')`);
    await tx.execute(sql.raw(readFileSync(join(MIGRATIONS_FOLDER, migration), 'utf8')));
    const rows = await rowsOf<{ phone: string }>(tx, sql`select phone from profiles order by id`);
    return rows.map(({ phone }) => phone);
  });

const asFirstReleaseStored = (typed) =>
  (['RE', 'GP', 'MQ', 'GF', 'YT', 'FR'] as const)
    .map((plan) => parsePhoneNumberFromString(typed, typed.startsWith('09') ? 'FR' : plan))
    .find((phone) => phone?.isValid()).number;

it('gives what 0.1 stored, for every prefix, the number that typing it gives today', async () => {
  const typed = [];
  for (let prefix = 10_000; prefix < 100_000; prefix += /^(26|59|6[39]|70)/.test(`${prefix}`) ? 1 : 100) {
    typed.push(`0${prefix}1234`);
  }
  expect(await repaired(typed.map(asFirstReleaseStored))).toEqual(typed.map((one) => phoneSchema.parse(one)));
});

it("leaves alone Martinique's true numbers, foreign ones and none", async () => {
  const right = ['+596696123456', '+596697123456', '+596596301234', '+596976612345', '+32470123456', null];
  expect(await repaired(right)).toEqual(right);
});

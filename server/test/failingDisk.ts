// A program that commits to the embedded database in the given folder after its disk has begun to fail.
import fs from 'node:fs';
import { openEmbedded } from '../src/database/embedded';

const database = await openEmbedded(process.argv[2]);
fs.fsyncSync = () => {
  throw new Error('The disk failed.');
};
await database.transaction((tx) => tx.execute('create table unflushed (n int)'));
process.stdout.write('Committed\n');

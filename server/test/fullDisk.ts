// The `releve` command, on a disk that reports no free space.
import fs from 'node:fs';

const full = { ...fs.statfsSync('.'), bavail: 0 };
Object.assign(fs, { statfsSync: () => full });
await import('../src/cli');

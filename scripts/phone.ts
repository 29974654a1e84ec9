import { join } from 'node:path';
import { EXPO_ENV, ROOT, run } from './programs';

await run('npx', ['expo', 'start', ...process.argv.slice(2)], { cwd: join(ROOT, 'app'), env: EXPO_ENV });

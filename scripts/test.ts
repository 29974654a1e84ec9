import { findChromium } from '../e2e/support/chromium';
import { findPostgres } from '../server/test/cluster';
import { run } from './programs';

interface Suite {
  name: string;
  command: string[];
  /** The program that this suite cannot run without, when it is not installed. */
  lacks?: string;
}

const typeChecks = ['core', 'server', 'app', 'scripts', 'bench'].map((folder) => ({
  name: `types:${folder}`,
  command: ['tsc', '-p', folder],
}));

const CHECKS: Suite[] = [
  { name: 'format', command: ['prettier', '--check', '.'] },
  { name: 'lint', command: ['eslint', '--max-warnings=0', '.'] },
  ...typeChecks,
];

const TESTS: Suite[] = [
  { name: 'core', command: ['vitest', 'run', '--project', 'core'] },
  { name: 'server:embedded', command: ['vitest', 'run', '--project', 'embedded'] },
  {
    name: 'server:postgres',
    command: ['vitest', 'run', '--project', 'postgres'],
    lacks: findPostgres() ? undefined : 'PostgreSQL',
  },
  { name: 'app', command: ['jest', '--config', 'app/jest.config.js'] },
  { name: 'browser', command: ['playwright', 'test'], lacks: findChromium() ? undefined : 'Chromium' },
];

async function outcomeOf({ name, command, lacks }: Suite) {
  if (lacks) return { name, result: process.env.CI === 'true' ? 'failed' : 'skipped', why: `no ${lacks}` };
  console.log(`\n── ${name}`);
  return run('npx', command).then(
    () => ({ name, result: 'passed', why: '' }),
    () => ({ name, result: 'failed', why: '' }),
  );
}

const asked = process.argv.slice(2);
const names = [...CHECKS, ...TESTS].map(({ name }) => name);
const unknown = asked.find((word) => !names.some((name) => name.startsWith(word)));
if (unknown) {
  console.error(`There is no suite "${unknown}". Choose among ${names.join(', ')}.`);
  process.exit(1);
}
const isChosen = ({ name }: Suite) => asked.length === 0 || asked.some((word) => name.startsWith(word));

async function inTurn(suites: Suite[]) {
  const outcomes = [];
  for (const suite of suites.filter(isChosen)) outcomes.push(await outcomeOf(suite));
  return outcomes;
}

// The checks use a single core, so they run beside the tests.
const outcomes = (await Promise.all([inTurn(CHECKS), inTurn(TESTS)])).flat();

console.log();
for (const { name, result, why } of outcomes) console.log(`${result.padEnd(8)}${name}${why && ` (${why})`}`);
if (outcomes.some(({ result }) => result === 'failed')) process.exitCode = 1;

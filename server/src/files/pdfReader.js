// A program that opens the PDF on its standard input and prints "readable", "locked" or "unreadable".
// A small PDF can unpack to gigabytes, which a worker's heap limit does not count. So this is a process of its own,
// where one thread parses and the other watches. It is JavaScript so that Node runs it from source too.
import { buffer } from 'node:stream/consumers';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';

const MAX_MS = 10_000;
const MAX_BYTES = 300 * 2 ** 20;

function answer(state) {
  process.stdout.write(state);
  process.exit();
}

async function stateOf(content) {
  const { getDocumentProxy } = await import('unpdf');
  try {
    const pdf = await getDocumentProxy(new Uint8Array(content), { verbosity: 0 });
    await pdf.getPage(1);
    return 'readable';
  } catch (error) {
    return error.name === 'PasswordException' ? 'locked' : 'unreadable';
  }
}

if (isMainThread) {
  new Worker(new URL(import.meta.url), { workerData: await buffer(process.stdin) }).on('message', answer);
  setTimeout(answer, MAX_MS, 'unreadable');
  setInterval(() => process.memoryUsage.rss() > MAX_BYTES && answer('unreadable'), 10);
} else {
  parentPort.postMessage(await stateOf(workerData));
}

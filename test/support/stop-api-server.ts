import { once } from 'node:events';

export default async function stopApiServer() {
  globalThis.apiServerProcess.kill('SIGINT');
  await once(globalThis.apiServerProcess, 'exit');
}

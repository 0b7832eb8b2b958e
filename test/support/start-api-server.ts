import { type ChildProcess, spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import { API_PORT, API_URL } from './addresses';

const POLL_INTERVAL_MS = 200;

declare global {
  var apiServerProcess: ChildProcess;
}

async function isServerHealthy() {
  const response = await fetch(`${API_URL}/health`).catch(() => null);
  return response?.ok;
}

export default async function startApiServer() {
  const serverArguments = ['--temporary', '--host', '127.0.0.1', '--port', String(API_PORT)];
  const serverProcess = spawn('.venv/bin/python', ['-m', 'dev', ...serverArguments], {
    cwd: 'server',
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  globalThis.apiServerProcess = serverProcess;
  while (!(await isServerHealthy())) {
    if (serverProcess.exitCode !== null) {
      throw new Error(`The API server stopped with exitCode=${serverProcess.exitCode}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

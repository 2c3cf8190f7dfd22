import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { onTestFinished, vi } from 'vitest';

import { startTcpServer } from './tcpServer.ts';

function spawnScript(scriptPath, environment, scriptArguments = []) {
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath, ...scriptArguments], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, ...environment },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));

  function stopProcess(signal = 'SIGTERM') {
    child.kill(signal);
    return result;
  }
  onTestFinished(() => stopProcess());
  return { output, result, stopProcess };
}

/** Runs a TypeScript entry point, and resolves to its `exitCode`, `stdout` and `stderr`. */
export function runScript(scriptPath, environment, scriptArguments?) {
  return spawnScript(scriptPath, environment, scriptArguments).result;
}

/** Returns the environment of a second server process on the database of `server`. */
export async function buildServerEnvironment({ config }) {
  return {
    ...config,
    SMTP_URL: `smtp://127.0.0.1:${await startTcpServer()}`,
    LOG_LEVEL: 'info',
  };
}

/** Starts src/main.ts, which uses the system clock, on the database of `server`. */
export async function startServerProcess(server) {
  const { output, stopProcess } = spawnScript('src/main.ts', await buildServerEnvironment(server));
  const [, port] = await vi.waitUntil(() => /"port":(\d+)/.exec(output.stdout), {
    timeout: 25_000,
  });
  return { url: `http://127.0.0.1:${port}`, stopProcess };
}

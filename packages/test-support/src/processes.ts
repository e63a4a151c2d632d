import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

interface ServerOptions {
  command: string[];
  /** Relative to the repository root. */
  directory: string;
  environment?: Record<string, string>;
  /** Matches the output line that says the server is ready; group 1 is its URL. */
  readyPattern: RegExp;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  server.close();
  return port;
}

/** Start `command` and resolve when its output matches `readyPattern`. Reject if it exits first. */
export function startServer(options: ServerOptions): Promise<RunningServer> {
  const [executable, ...commandArguments] = options.command;
  const child = spawn(executable, commandArguments, {
    cwd: path.join(REPOSITORY_ROOT, options.directory),
    env: { ...process.env, FORCE_COLOR: undefined, NO_COLOR: '1', ...options.environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'exit');

  async function stopProcess(): Promise<void> {
    child.kill();
    await exited;
  }

  return new Promise((resolve, reject) => {
    let output = '';
    child.stderr.pipe(process.stderr);
    child.stdout.on('data', (chunk: Buffer) => {
      output += chunk.toString();
      const match = options.readyPattern.exec(output);
      if (match) resolve({ url: match[1], stop: stopProcess });
    });
    exited.then(([exitCode]) => {
      reject(new Error(`"${options.command.join(' ')}" exited with code ${exitCode}:\n${output}`));
    }, reject);
  });
}

/** Start the real API on a free port, with a temporary database that holds one admin. */
export function startTestServer({ hasDemoData = false } = {}): Promise<RunningServer> {
  const command = ['poetry', 'run', 'python', 'manage.py', 'run_test_server'];
  return startServer({
    command: hasDemoData ? [...command, '--demo'] : command,
    directory: 'server',
    environment: { DJANGO_SETTINGS_MODULE: 'dev.settings' },
    readyPattern: /Test server ready at (\S+)\n/,
  });
}

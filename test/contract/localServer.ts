import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';

const START_SCRIPT = join(__dirname, '../../dev/server/start.py');
const HTTP_PORT = 8011;
const SMTP_PORT = 1036;
const BASE_URL = `http://127.0.0.1:${HTTP_PORT}`;
const HEALTH_POLL_INTERVAL_MS = 100;

export interface LocalServer {
  baseUrl: string;
  /** Reads the code from the latest e-mail that the server sent to `email`. */
  readCode(email: string): Promise<string>;
  stop(): Promise<void>;
}

function isHealthy(): Promise<boolean> {
  return fetch(`${BASE_URL}/health`).then(
    response => response.ok,
    () => false,
  );
}

/** Starts the real server under gunicorn on loopback. Rejects with its output if it exits first. */
export async function startLocalServer(
  databaseName: string,
): Promise<LocalServer> {
  const mailboxDirectory = await mkdtemp(join(tmpdir(), 'hen-record-mail-'));
  const child = spawn('python3', [
    START_SCRIPT,
    `--port=${HTTP_PORT}`,
    `--smtp-port=${SMTP_PORT}`,
    `--database=${databaseName}`,
    `--mailbox=${mailboxDirectory}`,
  ]);
  const outputLines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', line => outputLines.push(line));
  }
  let hasExited = false;
  const exit = once(child, 'close').then(() => {
    hasExited = true;
    return rm(mailboxDirectory, { recursive: true });
  });

  // The script prints its address once the SMTP port is its own, so another run's server is never used.
  const hasPrintedAddress = () =>
    outputLines.some(line => line.includes(BASE_URL));
  while (!(hasPrintedAddress() && (await isHealthy()))) {
    if (hasExited) {
      throw new Error(`${START_SCRIPT} exited:\n${outputLines.join('\n')}`);
    }
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
  }

  return {
    baseUrl: BASE_URL,
    async readCode(email) {
      const text = await readFile(
        join(mailboxDirectory, `${email}.txt`),
        'utf8',
      );
      return text.match(/\b\d{6}\b/)![0];
    },
    stop() {
      child.kill('SIGTERM');
      return exit;
    },
  };
}

import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';

export const LOOPBACK = '127.0.0.1';

/**
 * Runs an entry file on a free loopback port. It inherits no settings and reads
 * no .env, so a developer's real key is never used.
 */
export function spawnBackend(entry: string, env: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    env: {PORT: '0', LISTEN_HOST: LOOPBACK, DEV_HOST: LOOPBACK, ...env},
  });
  const errorOutput = text(child.stderr);
  const exitCode = once(child, 'exit').then(([code]) => code);

  async function waitForUrl() {
    for await (const line of createInterface(child.stdout)) {
      const port = line.match(/listening on port (\d+)/)?.[1];
      if (port) {
        return `http://${LOOPBACK}:${port}`;
      }
    }
    throw new Error(await errorOutput);
  }

  return {child, errorOutput, exitCode, waitForUrl};
}

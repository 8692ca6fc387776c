import {once} from 'node:events';
import {format} from 'node:util';
import request from 'supertest';

import {LOOPBACK, spawnBackend} from './backendProcess';
import {createApi} from '../app/api/createApi';
import {readConfig} from '../app/config';
import {startStandIn} from '../dev/pixabayStandIn';

const cleanUps = [];

afterEach(() => {
  cleanUps.splice(0).forEach(cleanUp => cleanUp());
});

/** The stand-in, with the query of each request that it has had in `calls`. */
export async function startProvider() {
  const standIn = await startStandIn({
    listenHost: LOOPBACK,
    pictureHost: LOOPBACK,
  });
  cleanUps.push(standIn.stop);

  const calls = [];
  standIn.server.on('request', ({query}) => calls.push(query));
  return {...standIn, calls};
}

function captureLog() {
  const lines = [];
  for (const level of ['debug', 'info', 'log', 'warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => lines.push(format(...parts)));
  }
  return lines;
}

/** A fresh API in this process, talking to its own stand-in over HTTP. */
export async function startApi({env, timeoutMs} = {}) {
  const log = captureLog();
  const provider = await startProvider();
  const config = readConfig({...provider.env, ...env});
  config.pixabay.timeoutMs = timeoutMs ?? config.pixabay.timeoutMs;

  const server = createApi(config).listen(0, LOOPBACK);
  cleanUps.push(() => server.close());
  await once(server, 'listening');

  const get = path => request(server).get(path);
  const search = (q, lang) => get('/photos/search').query({q, lang});
  return {get, search, provider, log};
}

export function startProcess(entry, env = {}) {
  const backend = spawnBackend(entry, env);
  cleanUps.push(() => backend.child.kill('SIGKILL'));
  return backend;
}

import {once} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';
import {type AddressInfo} from 'node:net';

import {type Config} from './config';

// Longer than any search can take.
const SHUTDOWN_GRACE_MS = 9_000;

/** Listens until SIGTERM or SIGINT, then lets requests under way finish. */
export async function serve(
  api: RequestListener,
  config: Config,
): Promise<Server> {
  const server = createServer(api).listen(config.port, config.listenHost);
  await once(server, 'listening');

  function stop() {
    server.close();
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
  }
  process.on('SIGTERM', stop);
  process.on('SIGINT', stop);

  const {port} = server.address() as AddressInfo;
  console.log(`Pasito backend is listening on port ${port}`);
  return server;
}

export function refuseToStart(error: unknown): never {
  console.error(`Pasito backend cannot start.\n${error}`);
  process.exit(1);
}

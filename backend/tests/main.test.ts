import request from 'supertest';

import {startProcess, startProvider} from './harness';

it('refuses to start without a key, and says so', async () => {
  const backend = startProcess('app/main.ts');

  expect(await backend.exitCode).toBe(1);
  expect(await backend.errorOutput).toContain('PIXABAY_API_KEY is not set');
});

it('refuses to start on a port that is taken, and says so', async () => {
  const provider = await startProvider();
  const PORT = String(provider.server.address().port);

  const backend = startProcess('app/main.ts', {...provider.env, PORT});

  expect(await backend.exitCode).toBe(1);
  expect(await backend.errorOutput).toContain('address already in use');
});

it('finishes a search under way before it stops on SIGTERM', async () => {
  const provider = await startProvider();
  const backend = startProcess('app/main.ts', provider.env);
  const url = await backend.waitForUrl();
  provider.server.once('request', () => backend.child.kill('SIGTERM'));

  const {status} = await request(url).get('/photos/search?q=slow+reply');

  expect(status).toBe(200);
  expect(await backend.exitCode).toBe(0);
});

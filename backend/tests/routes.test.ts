import {startApi} from './harness';

it('reports health even when the provider is down', async () => {
  const {get, provider} = await startApi();
  provider.stop();

  const response = await get('/health');

  expect(response).toMatchObject({status: 200, body: {status: 'ok'}});
});

it('answers an unknown route with a JSON 404', async () => {
  const {get} = await startApi();

  const {status, body} = await get('/videos');

  expect(status).toBe(404);
  expect(body).toEqual({error: 'There is no such route.'});
});

it('does not let web pages read its replies', async () => {
  const {search} = await startApi();

  const {headers} = await search('park').set('Origin', 'http://localhost:8081');

  expect(headers).not.toHaveProperty('access-control-allow-origin');
});

import {startApi} from './harness';

const JSON_ERROR = {error: expect.stringContaining('photo provider')};

it("passes on the provider's 429", async () => {
  const {search} = await startApi();

  const response = await search('error 429');

  expect(response).toMatchObject({status: 429, body: JSON_ERROR});
});

it.each(['error 500', 'not json', 'missing fields'])(
  'answers 502 when the provider sends "%s"',
  async query => {
    const {search} = await startApi();

    const response = await search(query);

    expect(response).toMatchObject({status: 502, body: JSON_ERROR});
  },
);

it('answers 502 when the provider refuses the key', async () => {
  const {search} = await startApi({env: {PIXABAY_API_KEY: 'revoked-key'}});

  const response = await search('park');

  expect(response).toMatchObject({status: 502, body: JSON_ERROR});
});

it('answers 502 when the provider cannot be reached', async () => {
  const {search, provider} = await startApi();
  provider.stop();

  const response = await search('park');

  expect(response).toMatchObject({status: 502, body: JSON_ERROR});
});

it.each(['no reply', 'half reply'])(
  'answers 504 when the provider stalls with "%s"',
  async query => {
    const {search} = await startApi({timeoutMs: 100});

    const response = await search(query);

    expect(response).toMatchObject({status: 504, body: JSON_ERROR});
  },
);

import {startApi} from './harness';
import * as pixabay from '../app/services/pixabay';

describe('the log', () => {
  it('stays empty for a search that works', async () => {
    const {search, log} = await startApi();

    await search('park');

    expect(log).toEqual([]);
  });

  it.each([
    ['error 429', 'Pixabay answered 429'],
    ['error 500', 'Pixabay answered 500'],
    ['not json', 'Pixabay sent a malformed reply'],
  ])('gets only the cause of "%s"', async (query, cause) => {
    const {search, log} = await startApi();

    await search(query);

    expect(log).toEqual([cause]);
  });

  it('gets only the cause when the provider cannot be reached', async () => {
    const {search, provider, log} = await startApi();
    provider.stop();

    await search('park');

    expect(log).toEqual(['Pixabay could not be reached']);
  });

  it('does not get an address that a proxy sends in an odd form', async () => {
    const {search, log} = await startApi({env: {TRUSTED_PROXIES: '1'}});

    await search('park').set('X-Forwarded-For', '192.0.2.1:5000');

    expect(log).toEqual([]);
  });
});

describe('an unexpected error that quotes the search', () => {
  beforeEach(() => {
    jest
      .spyOn(pixabay, 'searchPixabay')
      .mockRejectedValue(new TypeError('Cannot read "toothbrush"'));
  });

  it('is logged by its place, without its message', async () => {
    const {search, log} = await startApi();

    await search('toothbrush');

    expect(log.join()).toMatch(/^Unexpected TypeError\n +at /);
    expect(log.join()).not.toContain('toothbrush');
  });

  it('becomes a plain JSON 500', async () => {
    const {search} = await startApi();

    const {status, body} = await search('toothbrush');

    expect(status).toBe(500);
    expect(body).toEqual({error: 'Something went wrong. Try later.'});
  });
});

it.each(['park', 'error 429', 'error 500', 'not json'])(
  'keeps the key out of the reply to "%s"',
  async query => {
    const {search, provider} = await startApi();

    const {headers, text} = await search(query);

    expect(JSON.stringify({headers, text})).not.toContain(
      provider.env.PIXABAY_API_KEY,
    );
  },
);

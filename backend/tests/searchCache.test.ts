import {startApi} from './harness';
import {cacheSearches, MAX_CACHED_SEARCHES} from '../app/services/searchCache';

function skipHours(hours) {
  const later = performance.now() + hours * 3_600_000;
  jest.spyOn(performance, 'now').mockReturnValue(later);
}

it('answers a repeated search without calling the provider again', async () => {
  const {search, provider} = await startApi();
  const first = await search('park');

  const second = await search('park');

  expect(second.body).toEqual(first.body);
  expect(provider.calls).toHaveLength(1);
});

it.each([
  ['letter case', 'El BAÑO'],
  ['stray spaces', '  el \t baño '],
  ['a combining accent', 'el ban\u0303o'],
])('makes no new entry for %s', async (_name, typed) => {
  const {search, provider} = await startApi();
  const clean = await search('el baño');

  const {body} = await search(typed);

  expect(body).toEqual(clean.body);
  expect(provider.calls).toHaveLength(1);
});

it('keeps the languages apart', async () => {
  const {search, provider} = await startApi();
  await search('pan', 'en');

  await search('pan', 'es');

  expect(provider.calls).toMatchObject([{lang: 'en'}, {lang: 'es'}]);
});

it('does not keep a failure', async () => {
  const {search, provider} = await startApi();
  await search('error 500');

  await search('error 500');

  expect(provider.calls).toHaveLength(2);
});

it('still has a search after 23 hours', async () => {
  const {search, provider} = await startApi();
  await search('park');
  skipHours(23);

  await search('park');

  expect(provider.calls).toHaveLength(1);
});

it('searches again after 24 hours', async () => {
  const {search, provider} = await startApi();
  await search('park');
  skipHours(24);

  await search('park');

  expect(provider.calls).toHaveLength(2);
});

describe('under load', () => {
  const PARK = {q: 'park', lang: 'en'};
  const echo = async ({q}) => Buffer.from(q);

  function fill(cached) {
    const searches = Array.from({length: MAX_CACHED_SEARCHES}, (_, index) =>
      cached({q: `word ${index}`, lang: 'en'}),
    );
    return Promise.all(searches);
  }

  it('makes one call for equal searches at the same moment', async () => {
    const answer = jest.fn(echo);
    const cached = cacheSearches(answer);

    const replies = await Promise.all([cached(PARK), cached(PARK)]);

    expect(replies.map(String)).toEqual(['park', 'park']);
    expect(answer).toHaveBeenCalledTimes(1);
  });

  it('gives the failure of a shared call to everyone waiting', async () => {
    const reason = new Error('down');
    const cached = cacheSearches(() => Promise.reject(reason));

    const outcomes = await Promise.allSettled([cached(PARK), cached(PARK)]);

    expect(outcomes).toMatchObject([{reason}, {reason}]);
  });

  it('drops the least recently used search when full', async () => {
    const answer = jest.fn(echo);
    const cached = cacheSearches(answer);
    await cached(PARK);
    await fill(cached);

    await cached(PARK);

    expect(answer).toHaveBeenLastCalledWith(PARK);
  });

  it('answers a search that is dropped while it runs', async () => {
    const cached = cacheSearches(echo);

    const [reply] = await Promise.all([cached(PARK), fill(cached)]);

    expect(String(reply)).toBe('park');
  });
});

import {startApi} from './harness';

describe('GET /photos/search', () => {
  it('gives each result an id, two picture URLs and a credit', async () => {
    const {search} = await startApi();

    const {body} = await search('toothbrush');

    expect(body.results).toContainEqual({
      id: 'p_1',
      thumbUrl: expect.stringMatching(/^http:.+\/1\/640\.jpg$/),
      fullUrl: expect.stringMatching(/^http:.+\/1\/1280\.jpg$/),
      credit: 'sample_1',
    });
  });

  it('returns an empty list when nothing matches', async () => {
    const {search} = await startApi();

    const {status, body} = await search('no results');

    expect(status).toBe(200);
    expect(body).toEqual({results: []});
  });

  it('asks the provider for 30 safe photos, in English by default', async () => {
    const {search, provider} = await startApi();

    await search('park');

    expect(provider.calls).toEqual([
      {
        key: provider.env.PIXABAY_API_KEY,
        q: 'park',
        lang: 'en',
        image_type: 'photo',
        safesearch: 'true',
        per_page: '30',
      },
    ]);
  });

  it('searches in Spanish, accents included', async () => {
    const {search, provider} = await startApi();

    await search('baño', 'es');

    expect(provider.calls).toMatchObject([{q: 'baño', lang: 'es'}]);
  });

  it('keeps safe search on when a caller asks to turn it off', async () => {
    const {get, provider} = await startApi();

    await get('/photos/search?q=park&safesearch=false');

    expect(provider.calls).toMatchObject([{safesearch: 'true'}]);
  });

  it('passes on URL punctuation in the words as text', async () => {
    const {search, provider} = await startApi();
    const q = '100% a+b&safesearch=false#';

    await search(q);

    expect(provider.calls).toMatchObject([{q, safesearch: 'true'}]);
  });

  it.each(['a', 'ñ', '🪥'])('accepts 100 characters of %s', async character => {
    const {search} = await startApi();

    const {status} = await search(character.repeat(100));

    expect(status).toBe(200);
  });

  it.each([
    ['a missing q', '', 'q must be given exactly once.'],
    ['a repeated q', 'q=bus&q=bed', 'q must be given exactly once.'],
    ['an empty q', 'q=', 'q must not be empty.'],
    ['a q of spaces', 'q=%20%20', 'q must not be empty.'],
    ['a long q', `q=${'a'.repeat(101)}`, 'q must be 100 characters or fewer.'],
    ['an unknown lang', 'q=bus&lang=fr', 'lang must be en or es.'],
  ])('refuses %s without calling the provider', async (_name, query, error) => {
    const {get, provider} = await startApi();

    const response = await get(`/photos/search?${query}`);

    expect(response).toMatchObject({status: 400, body: {error}});
    expect(provider.calls).toEqual([]);
  });
});

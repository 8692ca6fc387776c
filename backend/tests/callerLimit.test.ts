import {startApi} from './harness';

// Addresses reserved for documentation. They only ever appear in a header.
const SCHOOL = '192.0.2.1';
const HOME = '192.0.2.2';

async function startWithSchoolAtLimit({trustedProxies = 1} = {}) {
  const api = await startApi({env: {TRUSTED_PROXIES: String(trustedProxies)}});
  const searchFrom = caller =>
    api.search('park').set('X-Forwarded-For', caller);

  const statuses = [];
  while (statuses.length < 60) {
    statuses.push((await searchFrom(SCHOOL)).status);
  }
  return {...api, searchFrom, statuses};
}

it('allows a caller 60 searches in a minute', async () => {
  const {statuses} = await startWithSchoolAtLimit();

  expect(statuses).toEqual(Array(60).fill(200));
});

it('refuses the 61st search with a JSON 429', async () => {
  const {searchFrom} = await startWithSchoolAtLimit();

  const {status, body} = await searchFrom(SCHOOL);

  expect(status).toBe(429);
  expect(body).toEqual({error: 'Too many searches. Try again in a minute.'});
});

it('lets the caller search again a minute later', async () => {
  const {searchFrom} = await startWithSchoolAtLimit();
  const aMinuteLater = Date.now() + 60_000;
  jest.spyOn(Date, 'now').mockReturnValue(aMinuteLater);

  const {status} = await searchFrom(SCHOOL);

  expect(status).toBe(200);
});

it('counts callers behind a trusted proxy apart', async () => {
  const {searchFrom} = await startWithSchoolAtLimit();

  const {status} = await searchFrom(HOME);

  expect(status).toBe(200);
});

it("ignores an address that a caller puts before the proxy's", async () => {
  const {searchFrom} = await startWithSchoolAtLimit();

  const {status} = await searchFrom(`${HOME}, ${SCHOOL}`);

  expect(status).toBe(429);
});

it('ignores forwarded addresses when no proxy is trusted', async () => {
  const {searchFrom} = await startWithSchoolAtLimit({trustedProxies: 0});

  const {status} = await searchFrom(HOME);

  expect(status).toBe(429);
});

it('does not limit health checks', async () => {
  const {get} = await startWithSchoolAtLimit();

  const {status} = await get('/health').set('X-Forwarded-For', SCHOOL);

  expect(status).toBe(200);
});

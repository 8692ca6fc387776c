import sharp from 'sharp';
import request from 'supertest';

import {startApi, startProcess, startProvider} from './harness';
import {localNetworkHost} from '../dev/localNetworkHost';

describe('the dev entry', () => {
  async function searchThroughDevEntry(env) {
    const url = await startProcess('dev/main.ts', env).waitForUrl();
    return request(url).get('/photos/search?q=park');
  }

  it('lets a page on another port search and download', async () => {
    const search = await searchThroughDevEntry();
    const picture = await request(search.body.results[0].fullUrl).get('');

    expect(search.headers['access-control-allow-origin']).toBe('*');
    expect(picture.headers['access-control-allow-origin']).toBe('*');
  });

  it('puts DEV_HOST in the picture URLs', async () => {
    const {body} = await searchThroughDevEntry({DEV_HOST: 'localhost'});

    expect(new URL(body.results[0].fullUrl).hostname).toBe('localhost');
  });

  it('uses the configured provider when a key is set', async () => {
    const provider = await startProvider();

    await searchThroughDevEntry(provider.env);

    expect(provider.calls).toMatchObject([{q: 'park'}]);
  });

  it('stops, along with its stand-in, on Ctrl-C', async () => {
    const backend = startProcess('dev/main.ts');
    await backend.waitForUrl();

    backend.child.kill('SIGINT');

    expect(await backend.exitCode).toBe(0);
  });
});

describe("the stand-in's pictures", () => {
  it.each([
    ['thumbUrl', 640],
    ['fullUrl', 1280],
  ])('%s downloads as a JPEG of %i px', async (field, longEdge) => {
    const {search} = await startApi();
    const [result] = (await search('park')).body.results;

    const {body} = await request(result[field]).get('');

    const {format, width, height} = await sharp(body).metadata();
    expect(format).toBe('jpeg');
    expect(Math.max(width, height)).toBe(longEdge);
  });
});

describe('the default picture host', () => {
  const lo = [{address: '127.0.0.1', family: 'IPv4', internal: true}];
  const wifi = [
    {address: '2001:db8::7', family: 'IPv6', internal: false},
    {address: '192.0.2.7', family: 'IPv4', internal: false},
  ];

  it("is the computer's IPv4 address on its network", () => {
    expect(localNetworkHost({lo, wifi})).toBe('192.0.2.7');
  });

  it('is loopback when there is no network', () => {
    expect(localNetworkHost({lo})).toBe('127.0.0.1');
  });
});

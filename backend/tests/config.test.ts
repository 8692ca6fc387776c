import {readConfig} from '../app/config';

const KEY_ONLY = {PIXABAY_API_KEY: 'a-key'};

it('needs only a key', () => {
  const config = readConfig(KEY_ONLY);

  expect(config).toEqual({
    port: 3000,
    trustedProxies: 0,
    pixabay: {
      apiKey: 'a-key',
      apiUrl: 'https://pixabay.com/api/',
      timeoutMs: 8000,
    },
  });
});

it('takes a blank setting as unset', () => {
  const config = readConfig({...KEY_ONLY, PORT: ''});

  expect(config.port).toBe(3000);
});

it('drops the line break after a pasted key', () => {
  const config = readConfig({PIXABAY_API_KEY: 'a-key\n'});

  expect(config.pixabay.apiKey).toBe('a-key');
});

it.each([
  ['PIXABAY_API_KEY', ' ', 'is not set'],
  ['PIXABAY_API_URL', 'pixabay', 'must be an http or https URL'],
  ['PORT', 'eighty', 'must be a whole number from 0 to 65535'],
  ['PORT', '70000', 'must be a whole number from 0 to 65535'],
  ['TRUSTED_PROXIES', 'true', 'must be a whole number, 0 or more'],
  ['TRUSTED_PROXIES', '-1', 'must be a whole number, 0 or more'],
  ['TRUSTED_PROXIES', '1.5', 'must be a whole number, 0 or more'],
])('refuses %s="%s" by name', (name, value, fault) => {
  const env = {...KEY_ONLY, [name]: value};

  expect(() => readConfig(env)).toThrow(`${name} ${fault}`);
});

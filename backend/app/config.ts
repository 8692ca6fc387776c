import {z} from 'zod';

// The app gives up after 10 s, and our answer has to reach it before then.
const PROVIDER_TIMEOUT_MS = 8_000;

export type PixabayConfig = {apiKey: string; apiUrl: string; timeoutMs: number};

export type Config = {
  port: number;
  listenHost?: string;
  trustedProxies: number;
  pixabay: PixabayConfig;
};

const envSchema = z.object({
  PIXABAY_API_KEY: z.string(
    'is not set. Get a key at https://pixabay.com/api/docs/',
  ),
  PIXABAY_API_URL: z
    .url({protocol: /^https?$/, error: 'must be an http or https URL'})
    .default('https://pixabay.com/api/'),
  PORT: z.coerce
    .number('must be a whole number from 0 to 65535')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  LISTEN_HOST: z.string().optional(),
  TRUSTED_PROXIES: z.coerce
    .number('must be a whole number, 0 or more')
    .int()
    .min(0)
    .default(0),
});

/** Throws an error that names each bad setting. A blank one counts as unset. */
export function readConfig(env: NodeJS.ProcessEnv): Config {
  const settings = Object.entries(env).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const {data, error} = envSchema.safeParse(Object.fromEntries(settings));
  if (error) {
    const faults = error.issues.map(
      issue => `${issue.path.join('.')} ${issue.message}`,
    );
    throw new Error(faults.join('\n'));
  }

  return {
    port: data.PORT,
    listenHost: data.LISTEN_HOST,
    trustedProxies: data.TRUSTED_PROXIES,
    pixabay: {
      apiKey: data.PIXABAY_API_KEY,
      apiUrl: data.PIXABAY_API_URL,
      timeoutMs: PROVIDER_TIMEOUT_MS,
    },
  };
}

import {expect, test} from '@playwright/test';

test('the dev entry serves phones a bundle that applies its styles', async ({
  request,
}) => {
  const manifest = await request.get('/', {
    headers: {'expo-platform': 'ios', accept: 'application/expo+json'},
  });
  const {launchAsset} = await manifest.json();
  const asText = launchAsset.url.replace('&transform.bytecode=1', '');

  const bundle = await (await request.get(asText, {timeout: 0})).text();

  expect(/injectData\(\{[^]{0,100000}"bg-tint"/.test(bundle)).toBe(true);
});

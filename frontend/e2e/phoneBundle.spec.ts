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

  const styles = bundle.split('\n').find(line => line.includes('"bg-tint":'));
  expect(styles.slice(0, 200)).toContain('injectData');
});

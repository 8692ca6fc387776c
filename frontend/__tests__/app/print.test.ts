import {launch, openFromMenu} from '@/test/app';
import {aPhoto} from '@/test/builders';
import {phone} from '@/test/fakes/phone';
import {sharedWords} from '@/test/history';
import {givenChild} from '@/test/stored';

const BATH = aPhoto({id: 'bath', width: 1600, height: 1200});

async function print(child) {
  givenChild(child);
  await launch();
  await openFromMenu('Print this board');
}

function printedImages() {
  const sources = phone.shared[0].text.matchAll(/src="data:[^,]+,([^"]+)"/g);
  return [...sources].map(([, base64]) => JSON.parse(atob(base64)));
}

it('shares the board and its cut-out cards as a PDF, on the free tier', async () => {
  await print({steps: ['Shoes', 'Coat', 'Park']});

  expect(phone.shared[0].name).toBe('board-Ana-2027-01-07.pdf');
  expect(sharedWords()).toBe(
    'First Shoes 2 Coat Then Park Cut along the dashed lines. Shoes Coat Park First Then',
  );
});

it('carries a bundled symbol on both pages', async () => {
  await print({steps: ['Shoes', {}]});

  expect(printedImages()).toMatchObject([
    {shows: 'a symbol', format: 'png'},
    {shows: 'a symbol', format: 'png'},
  ]);
});

it('carries a smaller copy of a photo', async () => {
  await print({photos: [BATH], steps: [{photoId: 'bath'}, {}]});

  expect(printedImages()[0]).toMatchObject({shows: 'bath', width: 800});
});

it('keeps a photo’s crop', async () => {
  const crop = {zoom: 1.5, offsetX: 0.25, offsetY: -0.1};

  await print({photos: [BATH], steps: [{photoId: 'bath', ...crop}, {}]});

  expect(phone.shared[0].text).toContain(
    'left: -25.0%; top: -35.0%; width: 200.0%; height: 150.0%',
  );
});

it('prints a step whose photo was deleted by its label alone', async () => {
  await print({steps: [{photoId: 'deleted', label: 'Bath'}, {}]});

  expect(printedImages()).toEqual([]);
  expect(sharedWords()).toContain('First Bath');
});

it('keeps markup in a label as text', async () => {
  await print({steps: ['<b>Shoes', 'Park']});

  expect(sharedWords()).toContain('First &lt;b&gt;Shoes');
});

it('leaves no copy of a photo in the cache', async () => {
  await print({photos: [BATH], steps: [{photoId: 'bath'}, {}]});

  const cached = [...phone.files.keys()].filter(uri => uri.includes('/cache/'));
  expect(cached).toEqual([expect.stringMatching(/\.pdf$/)]);
});

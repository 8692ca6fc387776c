import {launch} from '@/test/app';
import {shownCrop} from '@/test/board';
import {aPhoto} from '@/test/builders';
import {workDuring} from '@/test/frames';
import {givenChild} from '@/test/stored';

it.each([
  ['pinch', {scale: 2}],
  ['pan', {x: 15}],
])(
  'moves a photo by a %s without a render or a write on the way',
  async (kind, crop) => {
    givenChild({
      photos: [aPhoto({id: 'shoes'})],
      steps: [{photoId: 'shoes'}, {}],
    });
    await launch();

    const work = await workDuring(`${kind}-0`);

    expect(await shownCrop(0)).toMatchObject(crop);
    expect(work).toEqual({commits: 0, writes: 0});
  },
);

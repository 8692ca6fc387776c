import {createHash} from 'node:crypto';

import {LONG_EDGES_PX, PICTURES} from './samplePictures';

/** Every picture, in an order fixed by the query. A scene it names is first. */
export function sampleReply(query: string, origin: string) {
  const hits = PICTURES.map(picture => ({
    ...picture,
    rank: query.includes(picture.scene.name) ? 0 : 1,
    // About as long as Pixabay's, so that replies have a realistic size.
    token: createHash('sha384').update(`${query}:${picture.id}`).digest('hex'),
  }))
    .sort((a, b) => a.rank - b.rank || a.token.localeCompare(b.token))
    .map(({id, scene, token}) => ({
      id,
      type: 'photo',
      tags: scene.name,
      webformatURL: `${origin}/get/${token}/${id}/${LONG_EDGES_PX.webformat}.jpg`,
      largeImageURL: `${origin}/get/${token}/${id}/${LONG_EDGES_PX.large}.jpg`,
      user_id: id,
      user: `sample_${id}`,
    }));

  return {total: hits.length, totalHits: hits.length, hits};
}

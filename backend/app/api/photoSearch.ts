import {type RequestHandler} from 'express';

import {type PixabayConfig} from '../config';
import {searchSchema} from '../schemas/search';
import {searchPixabay} from '../services/pixabay';
import {cacheSearches} from '../services/searchCache';

export function createSearchHandler(pixabay: PixabayConfig): RequestHandler {
  // The reply is cached as bytes, so that a cache hit has nothing to encode.
  const answer = cacheSearches(async search => {
    const results = await searchPixabay(pixabay, search);
    return Buffer.from(JSON.stringify({results}));
  });

  return async (request, response) => {
    const {data: search, error} = searchSchema.safeParse(request.query);
    if (error) {
      response.status(400).json({error: error.issues[0].message});
      return;
    }

    const reply = await answer(search);
    response.type('application/json').send(reply);
  };
}

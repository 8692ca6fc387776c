import express, {type Express} from 'express';

import {type Config} from '../config';
import {createCallerLimit} from './callerLimit';
import {handleError, handleUnknownRoute} from './errors';
import {createSearchHandler} from './photoSearch';

export function createApi(config: Config): Express {
  const api = express();
  api.set('trust proxy', config.trustedProxies);
  api.disable('x-powered-by');
  // An ETag would hash the whole reply again on every cache hit.
  api.disable('etag');

  api.get('/health', (_request, response) => {
    response.json({status: 'ok'});
  });
  api.get(
    '/photos/search',
    createCallerLimit(),
    createSearchHandler(config.pixabay),
  );
  api.use(handleUnknownRoute);
  api.use(handleError);
  return api;
}

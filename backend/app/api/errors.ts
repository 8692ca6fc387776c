import {type ErrorRequestHandler, type RequestHandler} from 'express';

import {ProviderError, type ProviderFailure} from '../services/providerError';

const PROVIDER_REPLIES: Record<
  ProviderFailure,
  {status: number; message: string}
> = {
  busy: {status: 429, message: 'The photo provider is busy. Try later.'},
  failed: {status: 502, message: 'The photo provider failed. Try later.'},
  timedOut: {status: 504, message: 'The photo provider is slow. Try later.'},
};

export const handleUnknownRoute: RequestHandler = (_request, response) => {
  response.status(404).json({error: 'There is no such route.'});
};

export const handleError: ErrorRequestHandler = (
  error: Error,
  _request,
  response,
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express knows an error handler by its four parameters.
  _next,
) => {
  if (error instanceof ProviderError) {
    const {status, message} = PROVIDER_REPLIES[error.failure];
    console.error(error.message);
    response.status(status).json({error: message});
    return;
  }

  // Only where it happened is logged: the message may quote the request.
  const frames = error.stack?.match(/^ +at .+$/gm) ?? [];
  console.error([`Unexpected ${error.name}`, ...frames].join('\n'));
  response.status(500).json({error: 'Something went wrong. Try later.'});
};

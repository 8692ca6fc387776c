import {type RequestHandler} from 'express';
import {MINUTE, rateLimit} from 'express-rate-limit';

// Under the key's 100 a minute, with room for a school behind one address.
const SEARCHES_PER_MINUTE = 60;

export function createCallerLimit(): RequestHandler {
  return rateLimit({
    windowMs: MINUTE,
    limit: SEARCHES_PER_MINUTE,
    message: {error: 'Too many searches. Try again in a minute.'},
    legacyHeaders: false,
    // This check would write a caller's address to the log.
    validate: {ip: false},
  });
}

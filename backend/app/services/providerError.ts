export type ProviderFailure = 'busy' | 'failed' | 'timedOut';

/** Safe to log: it holds neither the key nor the search words. */
export class ProviderError extends Error {
  readonly failure: ProviderFailure;

  constructor(failure: ProviderFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

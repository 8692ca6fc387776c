import type {RefusalReason} from '@/constants/strings/refusals';

/** A failure with a cause that the adult is told. Retrying would not help. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}

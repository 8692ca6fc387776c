import type {RefusalReason} from '@/constants/strings/refusals';
import {Refusal} from '@/utils/refusal';

/** For parsing, where any failure is the input's and has this one cause. */
export function orRefuse<T>(reason: RefusalReason, parse: () => T): T {
  try {
    return parse();
  } catch {
    throw new Refusal(reason);
  }
}

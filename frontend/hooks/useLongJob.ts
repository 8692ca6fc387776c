import {useAttempt} from '@/hooks/useAttempt';
import {type ReportProgress, useBusyStore} from '@/store/busyStore';
import type {Advance} from '@/types/transfer';

/** Resolves to whether the job went through in the end. */
type RunJob = (
  label: string,
  job: (advance: Advance) => Promise<void>,
) => Promise<boolean>;

const DRAW_EVERY_MS = 100;

// File writes are synchronous, so only a timer lets the screen draw. A timer
// can cost a whole frame, which is too much to pay for every photo.
function countAndDraw(report: ReportProgress): Advance {
  let done = 0;
  let drawnAt = performance.now();

  return async pieceCount => {
    done++;
    if (done === pieceCount) return report(done, pieceCount);
    if (performance.now() - drawnAt < DRAW_EVERY_MS) return;

    report(done, pieceCount);
    await new Promise(resolve => setTimeout(resolve));
    drawnAt = performance.now();
  };
}

/** Runs a job under the progress card. A failure is explained, with a retry. */
export function useLongJob(): RunJob {
  const attempt = useAttempt();
  const withProgress = useBusyStore(state => state.withProgress);

  return (label, job) =>
    attempt(() => withProgress(label, report => job(countAndDraw(report))));
}

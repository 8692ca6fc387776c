import {create} from 'zustand';

type Progress = {label: string; done: number; total: number};

export type ReportProgress = (done: number, total: number) => void;

type BusyStore = {
  /** Open editors, pickers and long jobs. Nothing interrupts them. */
  holds: number;
  progress: Progress | null;
  /** Returns the function that ends the hold. */
  hold: () => () => void;
  whileBusy: <T>(task: () => Promise<T>) => Promise<T>;
  /** Covers the screen with a progress card until the job ends. */
  withProgress: <T>(
    label: string,
    job: (report: ReportProgress) => Promise<T>,
  ) => Promise<T>;
};

export const useBusyStore = create<BusyStore>((set, get) => ({
  holds: 0,
  progress: null,

  hold() {
    set({holds: get().holds + 1});
    return () => set({holds: get().holds - 1});
  },

  whileBusy(task) {
    const release = get().hold();
    return task().finally(release);
  },

  withProgress(label, job) {
    const report: ReportProgress = (done, total) =>
      set({progress: {label, done, total}});
    report(0, 1);
    return get().whileBusy(() =>
      job(report).finally(() => set({progress: null})),
    );
  },
}));

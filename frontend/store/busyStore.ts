import {create} from 'zustand';

type Progress = {label: string; done: number; total: number};

export type ReportProgress = (done: number, total: number) => void;

type BusyStore = {
  /** Open editors, pickers and long jobs. Nothing interrupts them. */
  holds: number;
  progress: Progress | null;
  /** Returns the function that ends the hold. */
  hold: () => () => void;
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

  async withProgress(label, job) {
    const report: ReportProgress = (done, total) =>
      set({progress: {label, done, total}});
    const release = get().hold();
    report(0, 1);
    try {
      return await job(report);
    } finally {
      set({progress: null});
      release();
    }
  },
}));

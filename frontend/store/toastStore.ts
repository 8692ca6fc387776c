import {create} from 'zustand';

export type ToastAction = {label: string; onPress: () => void};

type ToastStore = {
  toast: {message: string; actions: ToastAction[]} | null;
  show: (message: string, ...actions: ToastAction[]) => void;
  dismiss: () => void;
};

export const useToastStore = create<ToastStore>(set => ({
  toast: null,
  show: (message, ...actions) => set({toast: {message, actions}}),
  dismiss: () => set({toast: null}),
}));

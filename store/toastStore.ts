import { createStore, type StoreApi } from "zustand";

export type Toast = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

type ToastState = {
  toast: Toast | null;
  showToast: (toast: Toast) => void;
  hideToast: () => void;
};

export const createToastStore = (): StoreApi<ToastState> =>
  createStore<ToastState>((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
  }));

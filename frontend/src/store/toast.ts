import { omit } from "es-toolkit";
import { create } from "zustand";

interface ToastState {
  message: string;
  isVisible: boolean;
  /** Incremented for each toast, so that a repeated message restarts the timeout. */
  toastId: number;
  /** Keyed per footer, because one screen can gain focus before the previous one loses it. */
  footerHeightById: Record<string, number>;
}

export const useToastStore = create<ToastState>(() => ({
  message: "",
  isVisible: false,
  toastId: 0,
  footerHeightById: {},
}));

/** Briefly confirms a completed action. Errors are shown beside their cause instead. */
export function showToast(message: string): void {
  useToastStore.setState(({ toastId }) => ({ message, isVisible: true, toastId: toastId + 1 }));
}

/** Keeps the toast above a footer of `height` until the returned function is called. */
export function registerFooter(id: string, height: number): () => void {
  useToastStore.setState((state) => ({
    footerHeightById: { ...state.footerHeightById, [id]: height },
  }));
  return () =>
    useToastStore.setState((state) => ({ footerHeightById: omit(state.footerHeightById, [id]) }));
}

import { create } from "zustand";

export const useToastStore = create<{ message: string; isVisible: boolean }>(() => ({
  message: "",
  isVisible: false,
}));

/** Briefly confirms a completed action. Errors are shown beside their cause instead. */
export function showToast(message: string): void {
  useToastStore.setState({ message, isVisible: true });
}

import { create } from 'zustand';

export const useToast = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

/** Confirms something that is done. An error that needs an answer belongs beside its control. */
export function showToast(message: string): void {
  useToast.setState({ toast: { message } });
}

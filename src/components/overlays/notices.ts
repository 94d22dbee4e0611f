import { create } from 'zustand';

export type Notice = {
  message: string;
  problem?: boolean;
  action?: { label: string; run: () => void };
};

export const useNotice = create<{ notice?: Notice }>(() => ({}));

/** Shows a toast, in place of any that is showing. */
export function notify(message: string, options?: Omit<Notice, 'message'>): void {
  useNotice.setState({ notice: { message, ...options } });
}

export function clearNotice(): void {
  useNotice.setState({ notice: undefined });
}

import { createContext, use } from 'react';

export const ReadOnlyContext = createContext(false);

/** True where nothing may be changed. Ticks and swipe actions follow it by themselves. */
export function useReadOnly(): boolean {
  return use(ReadOnlyContext);
}

import { createContext } from 'react';

/** What the Enter key does in a one-line field. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

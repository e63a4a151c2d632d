import { createContext } from 'react';

/** Called when a descendant `DecisionButtons` sends an approval or a rejection. */
export const DecisionListenerContext = createContext<(() => void) | null>(null);

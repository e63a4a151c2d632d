import { createContext } from 'react';

/** Told when a descendant `Dialog` opens or closes. */
export const DialogListenerContext = createContext<((isOpen: boolean) => void) | null>(null);

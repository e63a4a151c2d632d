import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing Screen to a view that, unlike a text input, cannot take the focus. */
export const ScrollIntoViewContext = createContext<((view: View) => void) | null>(null);

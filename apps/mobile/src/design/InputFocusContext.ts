import { createContext } from 'react';
import type { TextInput } from 'react-native';

/** Lets the enclosing scroll view keep the focused input visible. Receives `null` on blur. */
export const InputFocusContext = createContext<((input: TextInput | null) => void) | null>(null);

import { createContext } from 'react';
import type { HostInstance } from 'react-native';

/** Scrolls the enclosing `ScrollScreen` to `field`. Outside one, it does nothing. */
export const ScrollIntoViewContext = createContext<(field: HostInstance) => void>(() => undefined);

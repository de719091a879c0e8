import { createContext } from 'react';

/** A function that unmounts every screen, stops the runtime and starts a new one. */
export const RuntimeRestartContext = createContext<() => void>(() => undefined);

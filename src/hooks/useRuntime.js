import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** Returns the runtime that service functions take as their first argument. */
export const useRuntime = () => useContext(RuntimeContext);

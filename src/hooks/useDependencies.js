import { createContext, useContext } from 'react';

export const DependenciesContext = createContext(null);

/** Returns the adapters that the entry point passed to `App`. */
export const useDependencies = () => useContext(DependenciesContext);

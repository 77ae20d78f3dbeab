import { createContext } from 'react';

/**
 * The distance by which a bar above a navigator moves its screens down; undefined without one.
 * The bar covers the top inset, and therefore sets the status bar style.
 */
export const TopBarHeightContext = createContext<number | undefined>(undefined);

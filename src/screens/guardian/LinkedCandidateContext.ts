import { createContext } from 'react';
import type { LinkedCandidate } from '../../api/schema.generated';

/** Undefined outside a guardian's candidate area, and until the links have loaded. */
export const LinkedCandidateContext = createContext<
  LinkedCandidate | undefined
>(undefined);

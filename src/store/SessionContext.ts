import { createContext } from 'react';

export type SessionControls = {
  isSignedIn: boolean;
  signIn(token: string): Promise<void>;
  /** Erases the token and all account data from the phone. It does not call the server. */
  signOut(): Promise<void>;
};

export const SessionContext = createContext<SessionControls | null>(null);

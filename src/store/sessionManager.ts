import type { Transports } from '../api/baseApi';
import { createHttpClient } from '../api/httpClient';
import { createSocketConnection } from '../services/socketConnection';
import type { Services } from '../services/types';
import { createStore, type AppStore } from './createStore';
import { eraseAccountData, startSession, type Session } from './session';

export type SessionState = { store: AppStore; isSignedIn: boolean };

type SessionManager = {
  restoreSession(): Promise<void>;
  stopSession(): Promise<void>;
  signIn(token: string): Promise<void>;
  signOut(): Promise<void>;
};

export function createSessionManager(
  { apiUrl, push, tokenStorage }: Services,
  onChange: (state: SessionState | null) => void,
  onError: (error: Error) => void,
): SessionManager {
  let session: Session | null = null;

  function createTransports(token: string | null): Transports {
    return {
      httpClient: createHttpClient(apiUrl, token),
      socket: createSocketConnection(apiUrl, token),
    };
  }

  async function restoreSession(): Promise<void> {
    const token = await tokenStorage.getToken();
    if (token === null) {
      // Erasing here also completes a sign-out that was interrupted after the token's deletion.
      await eraseAccountData();
      onChange({
        store: createStore(createTransports(null)),
        isSignedIn: false,
      });
    } else {
      session = await startSession(createTransports(token), signOut);
      onChange({ store: session.store, isSignedIn: true });
    }
  }

  async function stopSession(): Promise<void> {
    await session?.stop();
    session = null;
  }

  async function signIn(token: string): Promise<void> {
    await tokenStorage.setToken(token);
    await restoreSession();
  }

  async function eraseSession(): Promise<void> {
    await stopSession();
    await tokenStorage.deleteToken();
    await restoreSession();
  }

  async function signOut(): Promise<void> {
    // This unmounts every screen, so no caller could display a storage error.
    onChange(null);
    await Promise.all([eraseSession().catch(onError), push?.unregister()]);
  }

  return { restoreSession, stopSession, signIn, signOut };
}

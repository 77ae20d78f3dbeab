import {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Provider } from 'react-redux';
import { useServices } from '../services/ServicesContext';
import { SessionContext } from './SessionContext';
import { createSessionManager, type SessionState } from './sessionManager';

type Props = PropsWithChildren<{ fallback: ReactNode }>;

export default function SessionProvider({ fallback, children }: Props) {
  const services = useServices();
  const [state, setState] = useState<SessionState | null>(null);
  const [error, setError] = useState<Error | null>(null);
  const [manager] = useState(() =>
    createSessionManager(services, setState, setError),
  );
  const isSignedIn = state?.isSignedIn ?? false;
  const controls = useMemo(
    () => ({ isSignedIn, signIn: manager.signIn, signOut: manager.signOut }),
    [isSignedIn, manager],
  );

  useEffect(() => {
    manager.restoreSession().catch(setError);
    return () => {
      manager.stopSession();
    };
  }, [manager]);

  if (error !== null) {
    throw error;
  }
  if (state === null) {
    return fallback;
  }
  return (
    <SessionContext value={controls}>
      {/* The key discards the navigation and screen state at sign-in and sign-out. */}
      <Provider key={String(isSignedIn)} store={state.store}>
        {children}
      </Provider>
    </SessionContext>
  );
}

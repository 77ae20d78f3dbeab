import { use } from 'react';
import { SessionContext, type SessionControls } from '../store/SessionContext';

export function useSession(): SessionControls {
  const controls = use(SessionContext);
  if (controls === null) {
    throw new Error('useSession requires a SessionContext provider');
  }
  return controls;
}

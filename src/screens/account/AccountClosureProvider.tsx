import { createContext, useState, type PropsWithChildren } from 'react';
import AccountClosedScreen from './AccountClosedScreen';

export const AccountClosureContext = createContext<(isClosed: boolean) => void>(
  () => {},
);

/** Wraps SessionProvider, because deletion ends the session, which unmounts every other screen. */
export default function AccountClosureProvider({
  children,
}: PropsWithChildren) {
  const [isClosed, setIsClosed] = useState(false);

  return isClosed ? (
    <AccountClosedScreen onDone={() => setIsClosed(false)} />
  ) : (
    <AccountClosureContext value={setIsClosed}>
      {children}
    </AccountClosureContext>
  );
}

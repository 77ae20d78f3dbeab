import { useEffect } from 'react';
import { useSetLanguageMutation } from '../api/authApi';
import type { Account } from '../api/schema.generated';
import { useLanguage } from './useLanguage';

/** Sends the interface language to the server, which writes push notifications in it. */
export function useLanguageSync(account: Account): void {
  const language = useLanguage();
  const [setLanguage] = useSetLanguageMutation();
  const isOutOfSync =
    account.status === 'active' && account.language !== language;

  useEffect(() => {
    if (isOutOfSync) {
      setLanguage({ language });
    }
  }, [isOutOfSync, language, setLanguage]);
}

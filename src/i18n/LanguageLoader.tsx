import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useServices } from '../services/ServicesContext';
import { restoreLanguage } from './languagePreference';

type Props = PropsWithChildren<{ fallback: ReactNode }>;

export default function LanguageLoader({ fallback, children }: Props) {
  const { layoutDirection } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    restoreLanguage(layoutDirection).finally(() => setIsLoaded(true));
  }, [layoutDirection]);

  return isLoaded ? children : fallback;
}

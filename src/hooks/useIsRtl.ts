import { getLanguageDirection } from '../utils/textDirection';
import { useLanguage } from './useLanguage';

export function useIsRtl(): boolean {
  return getLanguageDirection(useLanguage()) === 'rtl';
}

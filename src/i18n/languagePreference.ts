import AsyncStorage from '@react-native-async-storage/async-storage';
import { findBestLanguageTag } from 'react-native-localize';
import type { LayoutDirectionService } from '../services/types';
import { getLanguageDirection } from '../utils/textDirection';
import i18n from './i18n';
import { LANGUAGES, type Language } from './languages';

const STORAGE_KEY = 'language';

/** Applies the language that the member chose, or else the device's language. */
export async function restoreLanguage(
  layoutDirection: LayoutDirectionService,
): Promise<void> {
  const storedLanguage = await AsyncStorage.getItem(STORAGE_KEY);
  const language =
    LANGUAGES.find(candidate => candidate === storedLanguage) ??
    findBestLanguageTag(LANGUAGES)?.languageTag ??
    'en';
  await applyLanguage(language, layoutDirection);
}

export async function changeLanguage(
  language: Language,
  layoutDirection: LayoutDirectionService,
): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, language);
  await applyLanguage(language, layoutDirection);
}

export function requiresRestart(
  language: Language,
  layoutDirection: LayoutDirectionService,
): boolean {
  return getLanguageDirection(language) !== layoutDirection.getDirection();
}

async function applyLanguage(
  language: Language,
  layoutDirection: LayoutDirectionService,
): Promise<void> {
  await i18n.changeLanguage(language);
  if (requiresRestart(language, layoutDirection)) {
    await layoutDirection.restartWithDirection(getLanguageDirection(language));
  }
}

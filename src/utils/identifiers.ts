import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';
import { getCountry } from 'react-native-localize';
import { normalizeDigits } from './text';

const DEFAULT_COUNTRY = 'GB';

export type SignInMethod = 'phone' | 'email';

/** `country` applies to a phone number in national format. */
export type Identifier = { phoneOrEmail: string; country?: CountryCode };

export function getSignInMethod({ phoneOrEmail }: Identifier): SignInMethod {
  return phoneOrEmail.includes('@') ? 'email' : 'phone';
}

/** Formats `identifier` for display only; the server normalizes and validates it. */
export function formatIdentifier(identifier: Identifier): string {
  const text = identifier.phoneOrEmail.trim();
  if (getSignInMethod(identifier) === 'email') {
    return text.toLowerCase();
  }
  const phoneNumber = parsePhoneNumberFromString(
    normalizeDigits(text),
    identifier.country,
  );
  return phoneNumber?.formatInternational() ?? text;
}

export function getDeviceCountry(): CountryCode {
  const country = getCountry();
  return isSupportedCountry(country) ? country : DEFAULT_COUNTRY;
}

/** Returns whether `text` is a phone number without a calling code, which needs a country. */
export function isNationalPhoneNumber(text: string): boolean {
  return /\d/.test(normalizeDigits(text)) && !/[a-z@+]/i.test(text);
}

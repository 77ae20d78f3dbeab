import {
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';
import { normalizeDigits } from './text';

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

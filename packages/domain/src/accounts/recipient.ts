import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/mobile';
import { z } from 'zod';

export interface Recipient {
  channel: 'email' | 'phone';
  /** A lower-case e-mail address or an E.164 number. */
  address: string;
}

/**
 * Returns the canonical form of a typed e-mail address or phone number, or null if it is neither.
 * A number without a country code needs defaultCountry.
 */
export function parseRecipient(input: string, defaultCountry?: CountryCode): Recipient | null {
  // Text pasted from a contacts app carries invisible direction marks (category Cf).
  const text = input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (text.includes('@')) {
    const address = text.toLowerCase();
    return z.email().safeParse(address).success ? { channel: 'email', address } : null;
  }
  const phoneNumber = parsePhoneNumberFromString(text.replace(/^00/, '+'), defaultCountry);
  return phoneNumber?.isValid() ? { channel: 'phone', address: phoneNumber.number } : null;
}

export function isPhoneCountry(regionCode: string): regionCode is CountryCode {
  return isSupportedCountry(regionCode);
}

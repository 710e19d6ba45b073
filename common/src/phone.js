import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { narrow } from './fields.js';

/** The number in E.164, read as Chinese unless it names another country; null when it is not a phone number. */
export function toE164(typed) {
  const number = parsePhoneNumberFromString(narrow(typed), 'CN');
  return number?.isValid() ? number.number : null;
}

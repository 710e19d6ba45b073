import { narrow } from './fields.js';

/** An EAN-13, EAN-8 or UPC-A code as it is stored, a UPC-A with its leading 0; null when its check digit is wrong. */
export function readBarcode(typed) {
  const digits = narrow(typed).replaceAll('-', '');
  if (!/^(\d{8}|\d{12,13})$/.test(digits)) return null;
  const sum = [...digits].reverse().reduce((total, digit, i) => total + digit * (i % 2 ? 3 : 1), 0);
  if (sum % 10 !== 0) return null;
  return digits.length === 12 ? `0${digits}` : digits;
}

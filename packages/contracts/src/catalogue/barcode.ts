import { fields, textUpTo } from '../input';

/** The digits of a barcode as it is printed on a sleeve, with spaces and dashes. */
export function barcodeDigits(printed: string): string {
  return printed.replace(/[\s\p{Pd}]/gu, '');
}

/**
 * One key for the UPC-A, EAN-13 and 14-digit forms of a code, or null if it is no barcode. The
 * check digit is not verified, because real sleeves carry wrong ones.
 */
export function barcodeKey(printed: string): string | null {
  const digits = barcodeDigits(printed);
  return /^\d{8,14}$/.test(digits) && Number(digits) > 0 ? digits.padStart(14, '0') : null;
}

const NOT_A_BARCODE = 'A barcode has 8 to 14 digits';

export const optionalBarcode = textUpTo(40).test({
  name: 'barcode',
  message: NOT_A_BARCODE,
  skipAbsent: true,
  test: (printed) => printed === '' || barcodeKey(printed) !== null,
});

export const barcodeInput = fields({ barcode: optionalBarcode.required(NOT_A_BARCODE) });

import { localizeSpelling } from '@/lib/spelling';

export interface BarcodeFormat {
  title: string;
  hint: string;
  mismatchMessage: string;
  /** Returns undefined if `text` holds no code of this format. */
  parseCode: (text: string) => string | undefined;
}

/** A Code 39 label can prefix the VIN with I for "import". A 2D code can hold other fields too. */
const VIN_PATTERN = /\bI?([A-HJ-NPR-Z\d]{17})\b/;

/** Printable ASCII, up to the length of `Part.barcode`. */
const PART_CODE_PATTERN = /^[ -~]{1,64}$/;

export const PART_FORMAT: BarcodeFormat = {
  title: 'Scan a barcode',
  hint: 'Point the camera at the barcode on the box.',
  mismatchMessage: 'That isn’t a part’s barcode. Try another one on the box.',
  parseCode: (text) =>
    text.includes('://') ? undefined : PART_CODE_PATTERN.exec(text.trim())?.[0],
};

/** Omits leading zeros, so that the search finds both the UPC-A and the EAN-13 form. */
export function getBarcodeSearchText(barcode: string): string {
  return barcode.replace(/^0+/, '');
}

export const VIN_FORMAT: BarcodeFormat = {
  title: 'Scan the VIN',
  hint: localizeSpelling('Look on the driver’s door frame or the windscreen.'),
  mismatchMessage: 'That barcode isn’t a VIN. Try the one beside the 17 characters.',
  parseCode: (text) => VIN_PATTERN.exec(text.toUpperCase())?.[1],
};

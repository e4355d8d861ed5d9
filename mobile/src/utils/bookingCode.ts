import {
  BOOKING_CODE_CHARACTERS,
  BOOKING_CODE_LENGTH,
  bookingCodeSchema,
} from '@stayfob/contracts';

const ISSUED_CODE_PATTERN = new RegExp(`^[${BOOKING_CODE_CHARACTERS}]{${BOOKING_CODE_LENGTH}}$`);

/** True for a code exactly as the server issues it, which is the whole content of its QR code. */
export function isIssuedBookingCode(text: string): boolean {
  return ISSUED_CODE_PATTERN.test(text);
}

/** Returns the code in pasted `text`: a code in any accepted spelling, or a message with one code. */
export function findBookingCode(text: string): string | undefined {
  const codes = new Set(text.split(/[^\p{L}\p{N}]+/u).filter(isIssuedBookingCode));
  return codes.size === 1 ? [...codes][0] : bookingCodeSchema.safeParse(text).data;
}

import {
  DEFAULT_CHECKIN_TIME,
  MINUTE_MS,
  SIGN_IN_CODE_LIFETIME_MS,
  type Hotel,
  type LocalDate,
  type Locale,
  type LocalTime,
  type Stay,
} from '@stayfob/contracts';
import qrCode from 'qrcode';
import { renderMessage, type MailBlock } from './layout';
import { de } from './locales/de';
import { en, type MailTexts } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { tr } from './locales/tr';
import type { MailMessage } from './Mailer';

const TEXTS_BY_LOCALE: Record<Locale, MailTexts> = { en, de, fr, es, tr };
const QR_CODE_CID = 'booking-code@stayfob';

/** Excludes the surname: together with the code it would let a mistyped address check in. */
type MailStay = Pick<Stay, 'guest_email' | 'booking_code' | 'starts_on' | 'ends_on'>;

function formatLocalTime(date: LocalDate, time: LocalTime, texts: MailTexts): string {
  return new Date(`${date}T${time}Z`).toLocaleString(texts.languageTag, {
    dateStyle: 'full',
    timeStyle: 'short',
    timeZone: 'UTC',
  });
}

function createContactBlock(hotel: Hotel): MailBlock {
  return { type: 'footnote', text: [hotel.name, hotel.phone].filter(Boolean).join(', ') };
}

export function renderSignInMessage(email: string, code: string, locale: Locale): MailMessage {
  const { signIn } = TEXTS_BY_LOCALE[locale];
  return renderMessage(email, locale, signIn.subject, [
    { type: 'paragraph', text: signIn.formatInstruction(SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS) },
    { type: 'code', text: code },
    { type: 'footnote', text: signIn.warning },
  ]);
}

export async function renderBookingMessage(
  stay: MailStay,
  hotel: Hotel,
  locale: Locale,
): Promise<MailMessage> {
  const texts = TEXTS_BY_LOCALE[locale];
  const { booking } = texts;
  const arrival = formatLocalTime(
    stay.starts_on,
    hotel.checkin_time ?? DEFAULT_CHECKIN_TIME,
    texts,
  );
  const departure = formatLocalTime(stay.ends_on, hotel.checkout_time, texts);
  const content = await qrCode.toBuffer(stay.booking_code, { scale: 10 });
  return {
    ...renderMessage(stay.guest_email, locale, booking.formatSubject(hotel.name), [
      { type: 'paragraph', text: booking.instruction },
      { type: 'code', text: stay.booking_code },
      { type: 'image', cid: QR_CODE_CID, alt: booking.qrCodeLabel },
      { type: 'paragraph', text: booking.formatArrival(arrival) },
      { type: 'paragraph', text: booking.formatDeparture(departure) },
      createContactBlock(hotel),
    ]),
    attachments: [{ filename: 'booking-code.png', content, cid: QR_CODE_CID }],
  };
}

export function renderCheckOutMessage(stay: MailStay, hotel: Hotel, locale: Locale): MailMessage {
  const texts = TEXTS_BY_LOCALE[locale];
  const { checkOut } = texts;
  const departure = formatLocalTime(stay.ends_on, hotel.checkout_time, texts);
  return renderMessage(stay.guest_email, locale, checkOut.formatSubject(hotel.name), [
    { type: 'paragraph', text: checkOut.formatNotice(departure) },
    { type: 'paragraph', text: checkOut.help },
    createContactBlock(hotel),
  ]);
}

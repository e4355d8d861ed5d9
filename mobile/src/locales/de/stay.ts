import type { Translations } from '../types';

export const stay: Translations['stay'] = {
  guestCount: {
    one: '%{count} Gast',
    other: '%{count} Gäste',
  },
  nightCount: {
    one: '%{count} Nacht',
    other: '%{count} Nächte',
  },
  checkedIn: 'Eingecheckt',
  accessEnded:
    'Ihr Zugang endete um %{time}. Fragen Sie im Hotel, wenn Sie mehr Zeit brauchen. Um %{checkOutTime} werden Sie automatisch ausgecheckt.',
  booking: {
    instructions:
      'Geben Sie zum Einchecken den Code aus Ihrer Buchungs-E-Mail und Ihren Nachnamen ein.',
    code: 'Buchungscode',
    surname: 'Nachname',
    paste: 'Code einfügen',
    pasteFailed:
      'Kein Buchungscode zum Einfügen. Kopieren Sie ihn aus Ihrer E-Mail oder tippen Sie ihn ein.',
    find: 'Buchung suchen',
    signedInAs: 'Sie sind als %{email} angemeldet.',
    lockedOut:
      'Zu viele Versuche. Versuchen Sie es in %{duration} erneut oder lassen Sie Ihre Buchung vom Hotel prüfen.',
  },
  scan: {
    title: 'QR-Code scannen',
    instructions: 'Richten Sie die Kamera auf den QR-Code in Ihrer Buchungs-E-Mail.',
    unrelatedCode:
      'Dieser QR-Code ist kein Buchungscode. Scannen Sie den Code aus Ihrer Buchungs-E-Mail.',
    typeInstead: 'Code eintippen',
    refusedTitle: 'Kein Zugriff auf die Kamera',
    refusedMessage:
      'Stayfob nutzt die Kamera nur, um Ihren Buchungscode zu lesen. Erlauben Sie den Zugriff oder tippen Sie den Code ein.',
    allow: 'Kamera erlauben',
    openSettings: 'Einstellungen öffnen',
    unavailable: 'Die Kamera ist nicht gestartet',
  },
  checkIn: {
    title: 'Check-in',
    from: 'Check-in ab',
    guests: 'Gäste',
    terms: 'Bedingungen des Hotels',
    defaultTerms: 'Es gelten die Bedingungen Ihrer Buchung.',
    readTerms: 'Alles lesen',
    acceptTerms: 'Ich akzeptiere die Bedingungen',
    action: 'Einchecken',
    otherPhones:
      'Beim Einchecken werden Ihre anderen Handys abgemeldet. Um den Schlüssel zu teilen, melden Sie sich dort danach wieder an.',
    needHelp: 'Brauchen Sie Hilfe?',
  },
  checkOut: {
    title: 'Check-out',
    action: 'Auschecken',
    deadline: 'Check-out bis',
    submit: 'Jetzt auschecken',
    consequence:
      'Mit dem Check-out endet der Zugang zu Türen und Aufzügen sofort auf allen Handys. Holen Sie vorher Ihre Sachen aus dem Zimmer.',
    confirmTitle: 'Aus Zimmer %{room} auschecken?',
    confirmMessage:
      'Sie können die Tür danach nicht mehr öffnen. Das lässt sich nicht rückgängig machen.',
    done: 'Sie sind aus Zimmer %{room} ausgecheckt.',
  },
};

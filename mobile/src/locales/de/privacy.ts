import type { Translations } from '../types';

export const privacy: Translations['privacy'] = {
  title: 'Datenschutz',
  introduction: 'Was Stayfob über Sie speichert, wer es sieht und wie lange es bleibt.',
  account: {
    title: 'Ihr Konto',
    description:
      'Ihre E-Mail-Adresse, Ihre Sprache, das Erstellungsdatum und, falls angegeben, Ihr Name. Bei Personal auch das Hotel.',
    note: 'Name und E-Mail-Adresse bleiben gespeichert, bis Sie das Konto löschen. Personal kann das tun, sobald es dem Hotel nicht mehr zugeordnet ist.',
  },
  stays: {
    title: 'Ihre Aufenthalte',
    description:
      'Zu jeder Buchung E-Mail-Adresse, Nachname, Code, Zeitraum, Zimmer und Gästezahl, die freigegebenen Bereiche sowie die Zeiten von Check-in und Check-out.',
    note: 'Das sind Unterlagen des Hotels. Stayfob löscht sie nicht, auch nicht mit Ihrem Konto. Wenden Sie sich dazu an das Hotel.',
  },
  access: {
    title: 'Türen und Steuerung',
    description:
      'Wenn Sie eine Tür öffnen, eine Etage wählen oder Licht, Klimaanlage oder Vorhang bedienen: Ihr Konto, die Uhrzeit und das Ergebnis. Auch abgelehnte Versuche werden erfasst.',
    note: 'Wird nach %{accessLogDays} Tagen gelöscht.',
  },
  visibility: {
    title: 'Wer es sieht',
    description:
      'Das Personal sieht Ihre Aufenthalte im eigenen Hotel und Ihre Nutzung von Türen und Steuerung, mit Name und E-Mail-Adresse. Wer in Ihrem Konto angemeldet ist, sieht den aktuellen Aufenthalt samt Zugangsverlauf. Wer Stayfob für das Hotel betreibt, verwaltet die Datenbank; dessen E-Mail-Anbieter stellt Ihre E-Mails zu.',
    note: 'Andere Gäste und andere Hotels sehen nichts davon.',
  },
  signIn: {
    title: 'Anmeldung',
    description:
      'Ein Anmeldecode wird unlesbar gespeichert und gilt %{codeMinutes} Minuten. Zum Schutz vor Erraten werden Code-Anfragen sowie falsche Codes oder Nachnamen %{attemptHours} Stunden lang zu Ihrer E-Mail-Adresse gezählt.',
    note: 'Ein Handy bleibt bis zu %{guestSessionDays} Tage angemeldet, bei Personal %{staffSessionDays} Tage.',
  },
  phone: {
    title: 'Auf diesem Handy',
    description:
      'Ihre Anmeldung, Ihr Profil und eine Übersicht des aktuellen Aufenthalts. Die Kamera liest nur den QR-Code einer Buchung; kein Bild wird gespeichert oder gesendet. Die App fragt Ihren Standort nicht ab.',
    note: 'Wird beim Abmelden entfernt.',
  },
  crashReports: {
    title: 'Absturzberichte',
    description:
      'Bei einem Fehler kann die App einen Bericht an den Dienst Sentry senden: den Fehler, technische Angaben zu Handy und App sowie Kennung und Rolle Ihres Kontos. E-Mail-Adressen und Codes sind nicht enthalten.',
    note: 'Die Speicherdauer richtet sich nach dem Sentry-Tarif des Betreibers.',
  },
};

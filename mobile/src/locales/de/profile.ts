import type { Translations } from '../types';

export const profile: Translations['profile'] = {
  account: 'Konto',
  name: 'Name',
  addName: 'Namen hinzufügen',
  nameTitle: 'Ihr Name',
  language: 'Sprache',
  signOut: 'Abmelden',
  signOutTitle: 'Auf diesem Handy abmelden?',
  signOutMessage:
    'Dieses Handy öffnet keine Türen, bis Sie sich mit einem Code aus Ihrer E-Mail wieder anmelden.',
  otherPhones: {
    action: 'Andere Handys abmelden',
    hint: 'Bei Verlust oder geteiltem Zugang',
    title: 'Alle anderen Handys abmelden?',
    message:
      'Diese Handys öffnen ab sofort keine Türen mehr. Auf diesem Handy bleiben Sie angemeldet.',
    done: 'Ihre anderen Handys sind abgemeldet',
  },
  deletion: {
    action: 'Konto löschen',
    title: 'Ihr Konto löschen?',
    message:
      'Ihr Name und Ihre E-Mail-Adresse werden aus Ihrem Konto gelöscht und alle Handys abgemeldet. Das lässt sich nicht rückgängig machen.',
    retained:
      'Das Hotel behält Ihre Buchungen samt Nachname und E-Mail-Adresse. Einträge im Zugangsprotokoll bleiben, bis sie %{days} Tage alt sind.',
    done: 'Ihr Konto wurde gelöscht',
    checkedInTitle: 'Bitte zuerst auschecken',
    checkedInMessage:
      'Ihr Konto enthält den Schlüssel für Zimmer %{room}. Nach dem Check-out können Sie es löschen.',
  },
};

import type { Translations } from '../types';

export const validation: Translations['validation'] = {
  summary: 'Prüfen Sie die markierten Felder.',
  required: 'Diese Angabe ist erforderlich',
  unchecked: 'Setzen Sie das Häkchen, um fortzufahren',
  invalid: 'Prüfen Sie diese Eingabe',
  email: 'Geben Sie eine E-Mail-Adresse wie name@example.com ein',
  date: 'Wählen Sie ein gültiges Datum',
  minLength: 'Verwenden Sie mindestens %{min} Zeichen',
  maxLength: 'Verwenden Sie höchstens %{max} Zeichen',
  minValue: 'Geben Sie mindestens %{min} ein',
  maxValue: 'Geben Sie höchstens %{max} ein',
  minItems: 'Fügen Sie mindestens %{min} hinzu',
  maxItems: 'Höchstens %{max} Einträge sind möglich',
  rules: {
    control_characters: 'Entfernen Sie Zeilenumbrüche und unsichtbare Zeichen',
    sign_in_code: 'Geben Sie alle %{signInCodeLength} Ziffern ein',
    booking_code: 'Ein Buchungscode hat %{bookingCodeLength} Buchstaben oder Ziffern',
    surname: 'Geben Sie den Nachnamen wie in der Buchung ein',
    time: 'Geben Sie eine Uhrzeit wie 09:30 ein',
    timezone: 'Verwenden Sie eine Zeitzone wie Europe/Berlin',
    phone: 'Verwenden Sie nur Ziffern, Leerzeichen und + ( ) -',
    year_range: 'Wählen Sie ein Jahr von %{minYear} bis %{maxYear}',
    date_order: 'Die Abreise muss nach der Anreise liegen',
    empty_interval: 'Beginn und Ende müssen verschieden sein',
    step: 'Geben Sie eine ganze Zahl ein',
  },
};

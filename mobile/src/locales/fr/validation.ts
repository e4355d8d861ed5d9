import type { Translations } from '../types';

export const validation: Translations['validation'] = {
  summary: 'Vérifiez les champs signalés.',
  required: 'Ce champ est obligatoire',
  unchecked: 'Cochez cette case pour continuer',
  invalid: 'Vérifiez cette saisie',
  email: 'Saisissez une adresse e-mail comme nom@example.com',
  date: 'Choisissez une date valide',
  minLength: 'Saisissez au moins %{min} caractères',
  maxLength: 'Saisissez au plus %{max} caractères',
  minValue: 'Saisissez %{min} ou plus',
  maxValue: 'Saisissez %{max} ou moins',
  minItems: 'Ajoutez-en au moins %{min}',
  maxItems: '%{max} éléments au maximum',
  rules: {
    control_characters: 'Supprimez les sauts de ligne et les caractères invisibles',
    sign_in_code: 'Saisissez les %{signInCodeLength} chiffres',
    booking_code: 'Un code de réservation compte %{bookingCodeLength} lettres ou chiffres',
    surname: 'Saisissez le nom figurant sur la réservation',
    time: 'Saisissez une heure comme 09:30',
    timezone: 'Indiquez un fuseau horaire comme Europe/Paris',
    phone: 'Utilisez uniquement des chiffres, des espaces et + ( ) -',
    year_range: 'Choisissez une année entre %{minYear} et %{maxYear}',
    date_order: 'Le départ doit être postérieur à l’arrivée',
    empty_interval: 'Les heures d’ouverture et de fermeture doivent différer',
    step: 'Saisissez un nombre entier',
  },
};

import type { Translations } from '../types';

export const validation: Translations['validation'] = {
  summary: 'Revise los campos marcados.',
  required: 'Este campo es obligatorio',
  unchecked: 'Marque esta casilla para continuar',
  invalid: 'Revise este dato',
  email: 'Escriba una dirección como nombre@example.com',
  date: 'Elija una fecha válida',
  minLength: 'Use al menos %{min} caracteres',
  maxLength: 'Use como máximo %{max} caracteres',
  minValue: 'Escriba %{min} o más',
  maxValue: 'Escriba %{max} o menos',
  minItems: 'Añada al menos %{min}',
  maxItems: 'Se permiten %{max} elementos como máximo',
  rules: {
    control_characters: 'Quite los saltos de línea y los caracteres ocultos',
    sign_in_code: 'Escriba los %{signInCodeLength} dígitos',
    booking_code: 'El código de reserva tiene %{bookingCodeLength} letras o dígitos',
    surname: 'Escriba el apellido que figura en la reserva',
    time: 'Escriba una hora como 09:30',
    timezone: 'Indique una zona horaria como Europe/Madrid',
    phone: 'Use solo dígitos, espacios y + ( ) -',
    year_range: 'Elija un año entre %{minYear} y %{maxYear}',
    date_order: 'La salida debe ser posterior a la llegada',
    empty_interval: 'Las horas de apertura y cierre deben ser distintas',
    step: 'Escriba un número entero',
  },
};

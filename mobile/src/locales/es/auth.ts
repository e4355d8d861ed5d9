import type { Translations } from '../types';

export const auth: Translations['auth'] = {
  tagline: 'Su móvil es la llave de su habitación',
  title: 'Iniciar sesión',
  instructions: 'Use la dirección de su reserva. Le enviaremos un código.',
  email: 'Correo electrónico',
  sendCode: 'Enviar código',
  sessionExpired: 'Se ha cerrado su sesión en este móvil. Vuelva a iniciarla para continuar.',
  codeTitle: 'Revise su correo',
  codeSentTo: 'Hemos enviado un código de %{length} dígitos a',
  code: 'Código de %{length} dígitos',
  verifying: 'Iniciando sesión',
  resend: 'Enviar un código nuevo',
  resendIn: 'Podrá pedir otro código en %{time}',
  resent: 'Hemos enviado un código nuevo',
};

import type { Translations } from '../types';

export const errors: Translations['errors'] = {
  loadTitle: 'No se ha podido cargar',
  crash: {
    title: 'Algo ha fallado',
    message: 'Reinicie Stayfob para continuar. Si vuelve a ocurrir, recepción puede ayudarle.',
    restart: 'Reiniciar',
  },
  reasons: {
    network: 'No hay conexión. Revise el wifi o los datos móviles e inténtelo de nuevo.',
    invalid_request: 'Algunos datos no son válidos. Revíselos e inténtelo de nuevo.',
    unauthenticated: 'Se ha cerrado su sesión. Vuelva a iniciarla.',
    invalid_code: 'El código es incorrecto o ha caducado. Use el más reciente o pida uno nuevo.',
    no_stay: 'No tiene una estancia activa aquí. Haga el check-in en «Estancia».',
    expired: 'Esta estancia ha terminado. Contacte con el hotel para prolongarla.',
    not_granted: 'Su llave no incluye este acceso. Pida al hotel que lo añada.',
    outside_hours: 'Ahora está cerrado. Vuelva en el horario de apertura.',
    forbidden: 'Su cuenta no permite esta acción. Inicie sesión con otra.',
    not_found: 'Este elemento ya no existe. Vuelva atrás y actualice la lista.',
    booking_not_found:
      'No encontramos la reserva. Revise el código y el apellido. Puede estar asociada a otro correo electrónico.',
    device_offline:
      'Este dispositivo no tiene conexión. Inténtelo más tarde o contacte con recepción.',
    deadline_exceeded:
      'La conexión era demasiado lenta y no se ha enviado nada. Inténtelo de nuevo.',
    checkin_not_open: 'El check-in aún no está abierto. Vuelva a la hora del check-in.',
    room_not_ready:
      'Su habitación aún no está lista. Inténtelo en un rato o contacte con el hotel.',
    already_checked_in: 'Ya tiene una estancia en curso. Haga primero el check-out.',
    invalid_status: 'Esto ya no es posible para esta estancia. Recepción puede ayudarle.',
    in_use: 'No es posible durante una estancia. Inténtelo después del check-out.',
    duplicate: 'Este elemento ya existe. Cámbielo e inténtelo de nuevo.',
    payload_too_large: 'El contenido es demasiado largo. Acórtelo e inténtelo de nuevo.',
    rate_limited: 'Demasiados intentos. Espere un momento e inténtelo de nuevo.',
    internal_error: 'Algo ha fallado por nuestra parte. Inténtelo de nuevo.',
    unavailable: 'Stayfob no está disponible. Inténtelo en un momento.',
  },
  retryAfter: 'Demasiados intentos. Inténtelo de nuevo en %{duration}.',
  checkInOpens: 'El check-in abre el %{time}.',
  roomStatus: {
    occupied: 'La habitación %{room} está ocupada. Haga primero el check-out del huésped.',
    needs_cleaning: 'La habitación %{room} está por limpiar. Márquela como limpia o elija otra.',
    out_of_service: 'La habitación %{room} está fuera de servicio. Elija otra.',
    vacant_clean: 'El estado de la habitación %{room} acaba de cambiar. Inténtelo de nuevo.',
  },
  roomReserved:
    'La habitación %{room} está reservada (%{dates}). Traslade o cancele primero esa estancia.',
  occupiedRequiresCheckIn: 'Una habitación pasa a ocupada con el check-in. Elija otro estado.',
  roomTypeHasRooms: {
    one: '%{count} habitación es de este tipo. Asígnele primero otro.',
    other: '%{count} habitaciones son de este tipo. Asígneles primero otro.',
  },
  roomTypeHasStays: {
    one: '%{count} estancia usa este tipo de habitación. Modifíquela o cancélela primero.',
    other: '%{count} estancias usan este tipo de habitación. Modifíquelas o cancélelas primero.',
  },
  areaDevice: 'Este dispositivo abre una zona. Modifíquelo o elimínelo en «Zonas».',
  stayStatus: {
    booked: 'Esta estancia no ha empezado. Inténtelo después del check-in.',
    checked_in: 'No es posible después del check-in. Use el check-out para terminar la estancia.',
    checked_out: 'Esta estancia ya ha terminado. Para otra hace falta una reserva nueva.',
    cancelled: 'Esta estancia se ha cancelado. Para otra hace falta una reserva nueva.',
  },
  duplicateValue: {
    number: 'Otra habitación tiene este número. Elija uno distinto.',
    gateway_address: 'Otro dispositivo tiene esta dirección de pasarela. Elija una distinta.',
  },
};

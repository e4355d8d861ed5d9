import type { Translations } from '../types';

export const accessLog: Translations['accessLog'] = {
  title: 'Registro de accesos',
  history: {
    title: 'Su historial de accesos',
    emptyTitle: 'Aún no hay nada',
    emptyMessage: 'Aquí aparecen las puertas y plantas que use durante una estancia.',
    emptyAction: 'Ir a mi llave',
  },
  emptyTitle: 'Aún no hay accesos',
  emptyMessage: 'Cada apertura, planta activada y denegación se guarda aquí %{days} días.',
  refresh: 'Actualizar',
  noMatchesMessage: 'Nada coincide con estos filtros en los últimos %{days} días.',
  filters: {
    label: 'Filtros',
    clear: 'Quitar filtros',
    room: 'Habitación',
    area: 'Zona',
    guest: 'Huésped',
    result: 'Resultado',
    granted: 'Permitido',
    denied: 'Denegado',
  },
  target: {
    room_door: 'Habitación %{name}',
    room_device: 'Habitación %{name}, controles',
    lift_floor: '%{name}, planta %{floor}',
  },
  staffName: '%{name} (personal)',
  deletedAccount: 'Cuenta eliminada',
  pending: 'Esperando respuesta',
  door: {
    acked: 'Abierto',
    failed: 'No se abrió',
    timeout: 'La puerta no respondió',
    lateSuccess: 'Sin respuesta a tiempo; la puerta confirmó la apertura con %{delay} de retraso',
    lateFailure:
      'Sin respuesta a tiempo; la puerta notificó con %{delay} de retraso que no se abrió',
  },
  lift: {
    acked: 'Activada',
    failed: 'No se activó',
    timeout: 'El ascensor no respondió',
    lateSuccess:
      'Sin respuesta a tiempo; el ascensor confirmó la activación con %{delay} de retraso',
    lateFailure: 'Sin respuesta a tiempo; el ascensor notificó un fallo con %{delay} de retraso',
  },
  causes: {
    jammed: 'No se abrió: cerradura atascada',
    low_battery: 'No se abrió: batería baja',
    deadbolt_engaged: 'No se abrió: pestillo echado',
    unreachable: 'No se abrió: cerradura sin comunicación',
  },
  denial: {
    guest: {
      no_stay: 'No tenía una estancia activa',
      expired: 'Su acceso había terminado',
      not_granted: 'No incluido en su llave',
      outside_hours: 'Cerrado a esa hora',
    },
    staff: {
      no_stay: 'Denegado: sin estancia activa',
      expired: 'Denegado: estancia finalizada',
      not_granted: 'Denegado: sin acceso',
      outside_hours: 'Denegado: fuera de horario',
    },
  },
  details: {
    person: 'Quién',
    time: 'Cuándo',
    deviceMessage: 'Mensaje del dispositivo',
    filterByPerson: 'Ver la actividad de esta persona',
  },
};

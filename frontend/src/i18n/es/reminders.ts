import type { Catalogue } from '../catalogue';

export const reminders: Catalogue['reminders'] = {
  toggle: 'Recordatorio diario',
  detail: 'Una frase amable al día. Nunca muestra tu ánimo.',
  time: 'Hora',
  denied: 'Las notificaciones de Remanso están desactivadas.',
  enable: 'Activar en los ajustes del sistema',
  needsPhone: 'Los recordatorios necesitan la app del teléfono.',
};

import type { Catalogue } from '../catalogue';

export const companion: Catalogue['companion'] = {
  banner: 'Una IA, no una persona ni terapia. Ayuda en crisis',
  placeholder: 'Escribe lo que sientes',
  empty: 'Aquí estoy para escucharte',
  limit: 'Llegaste al límite de hoy; la ayuda en crisis y los ejercicios siguen disponibles',
  failed: 'No llegó una respuesta. Tu mensaje quedó guardado.',
};

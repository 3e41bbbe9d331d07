import type { Catalogue } from '../catalogue';

export const shell: Catalogue['shell'] = {
  tabs: {
    today: 'Hoy',
    companion: 'Compañía',
    journal: 'Diario',
    community: 'Comunidad',
    more: 'Más',
  },
  greetings: {
    night: 'En la madrugada',
    morning: 'Buenos días',
    afternoon: 'Buenas tardes',
    evening: 'Buenas noches',
  },
  alias: {
    label: 'Tu alias',
    detail: 'Es el único nombre que ven las demás personas.',
  },
  settings: {
    title: 'Ajustes',
    detail: 'Idioma, privacidad y tu cuenta',
    countryHint: '«Ayuda ya» muestra las líneas de este país.',
  },
  crash: {
    title: 'Algo salió mal',
    detail: 'No se borró nada de lo que guardaste y «Ayuda ya» sigue funcionando.',
  },
  notFound: {
    title: 'No hay nada en esta dirección',
    home: 'Ir al inicio',
  },
};

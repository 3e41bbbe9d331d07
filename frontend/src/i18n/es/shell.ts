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
  places: {
    exercises: { title: 'Ejercicios', detail: 'Respiración, meditación, gratitud y autocuidado' },
    therapists: { title: 'Terapeutas', detail: 'Encuentra apoyo profesional con licencia' },
    diet: { title: 'Alimentación emocional', detail: 'Comidas para un día, una semana o un mes' },
    biodecoding: { title: 'Biodescodificación', detail: 'Reflexiona sobre lo que siente tu cuerpo' },
    'safety-plan': { title: 'Mi plan de seguridad', detail: 'Tus propios pasos y tu gente' },
    moderation: { title: 'Moderación', detail: 'Revisa lo que se reportó' },
    admin: { title: 'Administrar contenido', detail: 'Contenido, terapeutas y equipo' },
    settings: { title: 'Ajustes', detail: 'Idioma, privacidad y tu cuenta' },
  },
  settings: {
    blocked: 'Alias bloqueados',
    import: 'Importar un diario',
    title: 'Ajustes',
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

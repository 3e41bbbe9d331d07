import type { Catalogue } from '../catalogue';

export const data: Catalogue['data'] = {
  section: 'Tus datos',
  sync: {
    arriving: 'Aún están llegando registros anteriores',
    waiting_one: '1 cambio por sincronizar',
    waiting_other: '{{count, number}} cambios por sincronizar',
    parked_one: 'Tu cuenta no aceptó un cambio. Sigue guardado en este dispositivo.',
    parked_other: 'Tu cuenta no aceptó {{count, number}} cambios. Siguen guardados en este dispositivo.',
  },
  export: {
    title: 'Exportar mis datos',
    heading: 'Todo en un solo archivo',
    detail:
      'Tu perfil, diario, conversaciones, plan de seguridad, ejercicios, comidas e historias, en un archivo JSON que puedes leer, guardar o volver a importar.',
    unsealed:
      'El archivo no va cifrado. Cualquiera que lo tenga podrá leerlo, así que guárdalo en un lugar privado.',
    action: 'Crear mi archivo',
    progress: 'Reuniendo tus datos',
    ready: 'Tu archivo está listo. Remanso no conserva ninguna copia.',
    offline:
      'No pudimos conectar con tu cuenta, así que pueden faltar tus historias y los cambios recientes de otros dispositivos. Vuelve a exportar cuando tengas conexión.',
    missing_one:
      'El texto de un registro no se puede abrir en este dispositivo, así que no está en el archivo.',
    missing_other:
      'El texto de {{count, number}} registros no se puede abrir en este dispositivo, así que no está en el archivo.',
  },
  privacy: {
    title: 'Privacidad',
    row: 'Quién puede ver qué',
    intro: 'Remanso no tiene anuncios, rastreadores ni analítica. Esto es lo que puede ver cada quien.',
    sealed: {
      title: 'Lo que solo tú puedes leer',
      body: 'Las notas de tu diario, tu plan de seguridad, las conversaciones guardadas y sus títulos se cifran en tu dispositivo antes de guardarse. Solo se abren con tu contraseña, tu código de recuperación o un dispositivo con tu sesión iniciada. No podemos leerlos ni recuperarlos por ti.',
    },
    operator: {
      title: 'Lo que puede ver quien opera Remanso',
      body: 'Quien administra el servidor puede ver tu correo, alias, país, ajustes, dispositivos y dirección IP; el ánimo, las etiquetas y la hora de cada registro; qué ejercicios y comidas hiciste; cuándo enviaste mensajes y si alguno mostró la tarjeta de crisis. De todo esto, el equipo de moderación y de contenido solo ve tu alias.',
    },
    model: {
      title: 'Lo que recibe el modelo de IA',
      body: 'Para responderte, tu mensaje y hasta 20 anteriores pasan por nuestro servidor, legibles, hacia el modelo, junto con tu idioma y las líneas de ayuda de tu país. Por eso el chat no tiene cifrado de extremo a extremo. El servidor no guarda copias legibles, salvo de una respuesta que decidas reportar. Si lo activas, el modelo también recibe el ánimo y las etiquetas de tu última semana, nunca tus notas.',
    },
    community: {
      title: 'Lo que ve la comunidad',
      body: 'Las historias y respuestas no van cifradas: toda la comunidad puede leerlas, con tu alias. El servidor sabe qué cuenta las escribió y nunca se lo dice a otras personas ni a moderación.',
    },
    leaving: {
      title: 'Si decides irte',
      body: 'En Ajustes puedes exportarlo todo o eliminar tu cuenta. Al eliminarla se borran de inmediato tus registros y el texto de tus historias. Las copias de seguridad del servidor los conservan hasta que vencen.',
    },
  },
};

import type { Catalogue } from '../catalogue';

export const companion: Catalogue['companion'] = {
  banner: 'Una IA, no una persona ni terapia.',
  bannerLink: 'Ayuda en crisis',
  placeholder: 'Escribe lo que sientes',
  messages: 'Mensajes',
  writing: 'Escribiendo…',
  stop: 'Detener la respuesta',
  cutOff: 'Esta respuesta quedó incompleta',
  toNewest: 'Ir al mensaje más reciente',
  toExercises: 'Abrir los ejercicios',
  limit: 'Llegaste al límite de hoy; la ayuda en crisis y los ejercicios siguen disponibles',
  off: 'Este chat no se ofrece en tu país. La ayuda en crisis y los ejercicios siguen disponibles.',
  failed: {
    unavailable: 'No llegó una respuesta. Tu mensaje quedó guardado.',
    busy: 'La IA te está respondiendo en otro dispositivo. Tu mensaje quedó guardado.',
    rate_limited: 'Fueron muchos intentos. Tu mensaje quedó guardado; prueba en un rato.',
  },
  reminder:
    'Llevas dos horas conversando. Recuerda que es una IA, no una persona. Quizá sea buen momento para descansar o escribirle a alguien de confianza.',
  care: {
    from: 'De parte de Remanso',
    message:
      'Lo que escribiste importa y mereces que una persona lo escuche. Si piensas en suicidarte, por favor llama ahora a una línea de crisis. ¿Alguien podría acompañarte?',
  },
  opening: {
    eyebrow: 'A tu ritmo',
    question: '¿Qué tienes en mente?',
    starters: {
      day: 'Tuve un día difícil',
      sleep: 'No puedo dormir',
      anxious: 'Siento ansiedad',
      talk: 'Necesito hablar',
    },
  },
  offer: { eyebrow: 'Por si te ayuda', minutes: '{{minutes}} min' },
  consent: {
    title: 'Antes de enviarlo',
    what: 'Aquí te responde una IA, no una persona. Puede equivocarse, no sustituye la terapia y no puede llamar a nadie por ti.',
    where:
      'Para responder, nuestro servidor pasa tu mensaje y los 20 anteriores a un modelo de lenguaje. Ambos pueden leer el texto mientras tanto.',
    kept: 'Tu historial se cifra en este dispositivo antes de guardarse, así que nuestro equipo no puede leerlo. Puedes borrarlo cuando quieras.',
    agree: 'Acepto, enviarlo',
    decline: 'Ahora no',
  },
  conversations: {
    title: 'Conversaciones',
    start: 'Nueva conversación',
    none: 'Aún no hay conversaciones',
    noneDetail: 'Se guardarán aquí y podrás leerlas sin conexión.',
    name: 'Nombre',
    rename: 'Cambiar el nombre',
    renameThis: 'Cambiar el nombre de «{{title}}»',
    delete: '¿Eliminar esta conversación?',
    deleteThis: 'Eliminar «{{title}}»',
    deleteDetail: 'Sus mensajes se borrarán de todos tus dispositivos. No se puede deshacer.',
  },
  options: {
    title: 'Opciones del chat',
    moods: 'Compartir mi ánimo reciente',
    moodsDetail: 'La IA recibe también el ánimo y las etiquetas de tus últimos 7 días. Nunca tus notas.',
    withdraw: 'Retirar mi consentimiento',
    withdrawn: 'Te preguntaremos de nuevo antes de enviar algo desde este dispositivo.',
  },
  reply: { options: 'Opciones de la respuesta', again: 'Pedir otra respuesta' },
  report: {
    title: 'Reportar esta respuesta',
    about:
      'El equipo de moderación leerá solo esta respuesta, sin tu alias ni tus mensajes. Revisa que no repita algo que quieras mantener en privado.',
    why: '¿Qué estuvo mal?',
    agree: 'Acepto, enviar el reporte',
    sent: 'Gracias. El equipo de moderación la leerá.',
  },
  safety: {
    title: 'Tu seguridad',
    about: 'Qué pasa ante un riesgo y adónde va lo que escribes',
    noticing: {
      title: 'Cómo se detecta el riesgo',
      text: 'Antes de enviar un mensaje, tu dispositivo busca en él señales de suicidio o autolesión. También revisa tu borrador cuando no puedes enviarlo. A la IA se le pide estar atenta a esas señales. Ambos pueden pasar alguna por alto o ver riesgo donde no lo hay.',
    },
    responding: {
      title: 'Qué pasa entonces',
      text: 'Una tarjeta te muestra la línea de crisis y el número de emergencias de tu país. La IA tiene la instrucción de preguntarte sin rodeos por el suicidio y por quién podría acompañarte. Si no puede responder, igual ves la tarjeta. Nunca te bloqueamos por lo que escribes.',
    },
    nobody: {
      title: 'No se avisa a nadie',
      text: 'Ninguna persona vigila este chat. No contactamos a emergencias, a tu familia ni a nadie más. Para hablar con una persona, toca «Ayuda ya».',
    },
    limits: {
      title: 'Lo que no debe hacer',
      text: 'Tiene la instrucción de no diagnosticar, no aconsejar sobre medicamentos, no describir formas de hacer daño y no decir que es humana. Quitamos de sus respuestas los teléfonos que no están en nuestra lista. Aun así puede fallar: si pasa, por favor reporta la respuesta.',
    },
    recorded: {
      title: 'Adónde va lo que escribes',
      text: 'Guardamos el texto solo cifrado. A su lado quedan la hora y si mostró la tarjeta, datos que no aparecen en ninguna pantalla de nuestro equipo. También contamos las tarjetas mostradas cada día, sin vincularlas a nadie.',
    },
  },
};

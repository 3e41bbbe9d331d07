import type { Catalogue } from '../catalogue';

export const crisis: Catalogue['crisis'] = {
  notAlone: 'No tienes que pasar por esto a solas.',
  whereAreYou: 'Elige tu país para ver a quién llamar',
  noLines: 'No tenemos números de este país',
  generalAdvice:
    'Si estás en peligro, llama al número local de emergencias o ve al hospital más cercano. Pide a alguien que te acompañe y aléjate de aquello con lo que podrías hacerte daño.',
  mayChange:
    'Estos números vienen de fuentes públicas y pueden cambiar. Los horarios son locales. Si nadie contesta, prueba otra línea o el número de emergencias.',
  changeCountry: '{{country}}: cambiar de país',
  call: 'Llamar al {{phone}}',
  sms: 'Enviar un SMS al {{phone}}',
  smsKeyword: 'Enviar {{keyword}} al {{phone}}',
  whatsapp: 'WhatsApp al {{phone}}',
  menuOption: 'Luego elige la opción {{option}}',
  onlyIn: 'Solo en {{region}}',
  hoursUnknown: 'Horario no indicado',
  inDanger: 'Si estás en peligro ahora',
  listComma: ', ',
  languages: {
    en: 'Inglés',
    es: 'Español',
    zh: 'Chino',
    fr: 'Francés',
    hi: 'Hindi',
    id: 'Indonesio',
    ja: 'Japonés',
    ko: 'Coreano',
    ms: 'Malayo',
    pt: 'Portugués',
    ta: 'Tamil',
    th: 'Tailandés',
    tl: 'Filipino',
    vi: 'Vietnamita',
  },
  byHand: {
    call: {
      title: 'Si la llamada no empezó',
      detail: 'Marca este número desde cualquier teléfono.',
    },
    sms: {
      title: 'Si no se abrieron tus mensajes',
      detail: 'Envía un SMS a este número desde cualquier celular.',
    },
    whatsapp: {
      title: 'Si WhatsApp no se abrió',
      detail: 'Escribe a este número por WhatsApp.',
    },
    message: 'Tu mensaje: {{message}}',
  },
  card: {
    title: 'Mereces apoyo en este momento',
    quietTitle: 'Si quieres hablar, hay quien te escuche',
    announcement: '{{title}}. En la pantalla hay formas de pedir ayuda.',
    emergency: '¿Estás en peligro? Llama al {{phone}}',
    more: 'Más ayuda',
  },
  withoutCalling: 'Si ahora te cuesta llamar',
  breathe: {
    title: 'Respira conmigo',
    detail: 'Un minuto, sin nada que hacer',
  },
  grounding: {
    title: 'Cinco sentidos',
    detail: 'Vuelve al lugar donde estás',
  },
  afterwards: {
    title: 'Atravesaste este momento',
    detail:
      'Quédate el tiempo que necesites. Si todavía es demasiado, una persona puede ayudarte a llevarlo.',
    reach: 'Hablar con alguien',
  },
};

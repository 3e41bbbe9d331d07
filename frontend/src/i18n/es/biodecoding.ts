import type { Catalogue } from '../catalogue';

export const biodecoding: Catalogue['biodecoding'] = {
  // With a soft hyphen, since the word is wider than a phone's header.
  title: 'Biodes\u00ADcodificación',
  areas: {
    head: 'Cabeza',
    face: 'Cara y mandíbula',
    neck: 'Cuello y hombros',
    chest: 'Pecho',
    belly: 'Abdomen',
    back: 'Espalda',
    arms: 'Brazos y manos',
    legs: 'Piernas y pies',
    skin: 'Piel',
    whole: 'Todo el cuerpo',
  },
  question: '¿Dónde lo notas?',
  area: 'Zona del cuerpo',
  front: 'De frente',
  behind: 'De espaldas',
  search: 'Busca una señal del cuerpo',
  searchHint: 'Buscar señales',
  everydayOnly: 'Solo para señales leves y cotidianas',
  clearSearch: 'Borrar la búsqueda',
  found_one: '{{count}} señal',
  found_other: '{{count}} señales',
  noMatch: {
    title: 'No hay nada con ese nombre',
    detail:
      'Aquí solo hay señales cotidianas. Si se trata de una enfermedad o de algo que te preocupa, busca atención médica. Si es repentino o muy fuerte, llama a emergencias.',
    browse: 'Explorar por zona del cuerpo',
  },
  emptyArea: 'Aún no hay nada para esta zona. Prueba con otra.',
  inShort: 'Solo para reflexionar. No tiene respaldo científico.',
  unproven:
    'La biodescodificación no tiene respaldo científico. Estos temas son ideas para pensar, no causas ni diagnósticos, y nada de lo que siente tu cuerpo es culpa tuya.',
  entry: 'Reflexión',
  theme: 'Un tema propuesto',
  questions: 'Preguntas para pensar con calma',
  keepWhatFits: 'Quédate con lo que te sirva y deja lo demás.',
  write: 'Escribir en mi diario',
  gone: 'Esta señal ya no está disponible',
  doctor: {
    title: 'Ante síntomas físicos, busca atención médica',
    detail:
      'Sobre todo si son nuevos, intensos, duran o se repiten. Nunca retrases ni suspendas un tratamiento por lo que leas aquí.',
  },
  urgent: {
    head: 'Llama a emergencias si el dolor de cabeza es repentino y muy fuerte, sigue a un golpe o viene con confusión, debilidad o fiebre y cuello rígido.',
    face: 'Llama a emergencias si se te cae un lado de la cara, te cuesta hablar, pierdes la vista de pronto o te duele la mandíbula con presión en el pecho.',
    neck: 'Llama a emergencias si se te hincha la garganta, no puedes tragar o respirar, o tienes el cuello rígido y fiebre.',
    chest:
      'Llama a emergencias si tienes dolor o presión en el pecho, falta de aire o palpitaciones con mareo. No des por hecho que son nervios.',
    belly:
      'Llama a emergencias si el dolor es repentino o muy fuerte, vomitas sangre o tus heces son negras o tienen sangre.',
    back: 'Llama a emergencias si el dolor es repentino y muy fuerte, sigue a una caída o viene con debilidad en las piernas o pérdida del control de la orina o las heces.',
    arms: 'Llama a emergencias si un brazo pierde fuerza o sensibilidad de pronto, o te duele junto con el pecho.',
    legs: 'Llama a emergencias si una pierna pierde fuerza de pronto, o está hinchada, caliente y duele.',
    skin: 'Llama a emergencias si tienes ronchas o manchas junto con labios hinchados, falta de aire o fiebre alta.',
    whole:
      'Llama a emergencias ante un desmayo, una convulsión, confusión repentina o debilidad en un lado del cuerpo.',
  },
  emergency: {
    titles: {
      heart: 'El dolor de pecho o las palpitaciones pueden ser una emergencia',
      breathing: 'La dificultad para respirar es una emergencia',
      stroke: 'Pueden ser señales de un derrame cerebral',
      poisoning: 'Una sobredosis o intoxicación es una emergencia',
      other: 'Esto podría ser una emergencia',
    },
    detail:
      'Si te está pasando ahora, a ti o a alguien cerca, llama a emergencias. No esperes a ver si se pasa.',
    call: 'Llamar al {{phone}}',
    findNumber: 'Buscar mi número de emergencias',
    advice: {
      heart: 'Detente, siéntate y quédate cerca de alguien. No manejes.',
      breathing:
        'Siéntate con la espalda recta. Si te recetaron un inhalador o un autoinyector de adrenalina para esto, úsalo.',
      stroke: 'Anota a qué hora empezó y llama aunque se pase. No comas, no bebas ni manejes.',
      poisoning: 'Llama aunque te sientas bien. No te provoques el vómito y guarda el envase.',
      other: 'Si puedes, quédate cerca de alguien. No manejes.',
    },
  },
};

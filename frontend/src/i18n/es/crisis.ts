import type { Catalogue } from '../catalogue';

export const crisis: Catalogue['crisis'] = {
  notAlone: 'No tienes que pasar por esto a solas.',
  noLines:
    'No tenemos números de este país. Si estás en peligro, llama al número local de emergencias o ve al hospital más cercano, y pide a alguien que te acompañe.',
  call: 'Llamar al {{phone}}',
  dialByHand: 'Marca {{phone}} desde cualquier teléfono',
  card: {
    title: 'Mereces apoyo en este momento',
    emergency: 'Emergencias: {{phone}}',
    more: 'Más ayuda',
  },
};

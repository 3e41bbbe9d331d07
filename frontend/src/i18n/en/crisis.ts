export const crisis = {
  notAlone: 'You don’t have to get through this alone.',
  noLines:
    'We have no numbers for this country. If you are in danger, call your local emergency number or go to the nearest hospital, and ask someone to stay with you.',
  call: 'Call {{phone}}',
  dialByHand: 'Dial {{phone}} on any phone',
  card: {
    title: 'You deserve support right now',
    emergency: 'Emergency: {{phone}}',
    more: 'More help',
  },
};

export const biodecoding = {
  areas: {
    head: 'Head',
    face: 'Face and jaw',
    neck: 'Neck and throat',
    chest: 'Chest',
    belly: 'Belly',
    back: 'Back',
    arms: 'Arms and hands',
    legs: 'Legs and feet',
    skin: 'Skin',
    whole: 'Whole body',
  },
  question: 'Where do you notice it?',
  area: 'Body area',
  front: 'Front',
  behind: 'Back',
  search: 'Search for a body signal',
  clearSearch: 'Clear the search',
  found_one: '{{count}} signal',
  found_other: '{{count}} signals',
  noMatch: {
    title: 'Nothing here by that name',
    detail:
      'Only everyday signals are covered. For an illness, or anything that worries you, please see a doctor.',
    browse: 'Browse by body area',
  },
  emptyArea: 'Nothing for this area yet. Try another.',
  inShort: 'For reflection only. It has no scientific proof.',
  unproven:
    'Biodecoding has no scientific proof. These themes are prompts to think with, not causes or a diagnosis, and nothing your body feels is your fault.',
  entry: 'Reflection',
  theme: 'A proposed theme',
  questions: 'Questions to sit with',
  keepWhatFits: 'Keep what fits and leave the rest.',
  write: 'Write in my journal',
  gone: 'This entry is no longer offered',
  doctor: {
    title: 'See a doctor for physical symptoms',
    detail:
      'Above all if they are new, strong, lasting or keep coming back. Never delay or stop treatment because of what you read here.',
  },
  urgent: {
    head: 'Get emergency help for a sudden, severe headache, or one with confusion, weakness, fever and a stiff neck, or after a blow.',
    face: 'Get emergency help for a drooping face, slurred speech, sudden loss of sight, or jaw pain with chest pressure.',
    neck: 'Get emergency help if your throat swells, you can’t swallow or breathe, or a stiff neck comes with fever.',
    chest:
      'Get emergency help for chest pain or pressure, trouble breathing, or a racing heart with faintness. Don’t assume it is nerves.',
    belly: 'Get emergency help for sudden or severe belly pain, blood in vomit, or black or bloody stools.',
    back: 'Get emergency help for back pain that is sudden and severe, follows a fall, or comes with weak legs or loss of bladder or bowel control.',
    arms: 'Get emergency help if an arm suddenly goes weak or numb, or hurts along with your chest.',
    legs: 'Get emergency help if one leg suddenly goes weak, or is swollen, warm and painful.',
    skin: 'Get emergency help for a rash with swollen lips, trouble breathing or a high fever.',
    whole: 'Get emergency help for fainting, a seizure, sudden confusion or weakness on one side.',
  },
  emergency: {
    title: 'This could be an emergency',
    detail:
      'If it is happening now, to you or someone near you, call emergency services. Don’t wait to see whether it is stress.',
    call: 'Call {{phone}}',
    findNumber: 'Find my emergency number',
    advice: {
      heart: 'Stop, sit down and stay near someone. Don’t drive yourself.',
      breathing:
        'Sit upright. If you were prescribed an inhaler or an epinephrine injector for this, use it.',
      stroke: 'Note the time it began, and call even if it passes. Don’t eat, drink or drive.',
      poisoning: 'Call even if you feel fine. Don’t make yourself vomit, and keep the package.',
      other: 'Stay near someone if you can, and don’t drive yourself.',
    },
  },
};

export const MOOD_SCORES = [1, 2, 3, 4, 5] as const;
export type MoodScore = (typeof MOOD_SCORES)[number];

// prettier-ignore
export const TAG_GROUPS = {
  feelings: [
    'calm', 'happy', 'grateful', 'hopeful', 'proud', 'tired',
    'anxious', 'stressed', 'sad', 'lonely', 'angry', 'numb',
  ],
  life: [
    'work', 'study', 'sleep', 'family', 'friends', 'partner',
    'health', 'exercise', 'food', 'money', 'outdoors', 'hobbies',
  ],
} as const;

export const TAGS = [...TAG_GROUPS.feelings, ...TAG_GROUPS.life] as const;
export type Tag = (typeof TAGS)[number];

export const JOURNAL_LIMITS = { tags: 5, note: 3000, importedNote: 50_000, firstYear: 1900 } as const;

export const SPECIALTIES = [
  'anxiety',
  'depression',
  'stress',
  'trauma',
  'grief',
  'couples',
  'family',
  'selfEsteem',
  'lgbtq',
  'eating',
  'addiction',
  'sleep',
  'perinatal',
  'migration',
] as const;
export type Specialty = (typeof SPECIALTIES)[number];

/** The ways a member can ask to meet. */
export const MEETING_WAYS = ['online', 'in_person'] as const;
export const MODALITIES = [...MEETING_WAYS, 'both'] as const;
export type Modality = (typeof MODALITIES)[number];

/** What a therapist or a hotline may speak, as ISO 639-1 codes. The app's own languages come first. */
// prettier-ignore
export const SPOKEN_LANGUAGES = [
  'en', 'es', 'zh', 'pt', 'fr', 'hi', 'id', 'ja', 'ko', 'ms', 'ta', 'th', 'tl', 'vi',
] as const;
export type SpokenLanguage = (typeof SPOKEN_LANGUAGES)[number];

export const THERAPIST_LIMITS = {
  name: 100,
  credentials: 160,
  about: 600,
  licenseNumber: 60,
  licenseRegion: 100,
  countries: 30,
  fee: 100_000_000,
  link: 300,
  phone: 40,
  pageSize: 20,
} as const;

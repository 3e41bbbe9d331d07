import { JOURNAL_LIMITS, TAGS, type Tag } from '@remanso/core/journal';
import { foldForSearch } from '@remanso/core/text';

// Only names that mean the tag itself. "Yoga" is exercise, but as a tag the word would be lost.
const OTHER_NAMES: Record<Tag, string> = {
  calm: 'calma|tranquilo|tranquila|平静',
  happy: 'alegría|feliz|开心|快乐',
  grateful: 'gratitude|gratitud|agradecido|agradecida|感恩',
  hopeful: 'esperanza|有希望',
  proud: 'orgullo|orgulloso|orgullosa|自豪',
  tired: 'cansancio|cansado|cansada|疲惫|累',
  anxious: 'anxiety|ansiedad|ansioso|ansiosa|焦虑',
  stressed: 'stress|estrés|estresado|estresada|压力大|压力',
  sad: 'tristeza|triste|难过|伤心',
  lonely: 'soledad|孤独',
  angry: 'enojo|enojado|enojada|生气',
  numb: 'vacío|麻木',
  work: 'trabajo|trabajar|工作',
  study: 'studying|estudios|estudio|estudiar|学习',
  sleep: 'sueño|dormir|睡眠|睡觉',
  family: 'familia|家人|家庭',
  friends: 'amistades|amigos|amigas|朋友',
  partner: 'pareja|伴侣',
  health: 'salud|健康',
  exercise: 'ejercicio|运动|锻炼',
  food: 'comida|饮食',
  money: 'dinero|金钱',
  outdoors: 'aire libre|户外',
  hobbies: 'hobby|pasatiempos|爱好',
};

const TAG_BY_NAME = new Map(
  TAGS.flatMap((tag) =>
    [tag, ...OTHER_NAMES[tag].split('|')].map((name) => [foldForSearch(name), tag] as const),
  ),
);

/** Turns another app's labels into tags. Those with no tag, or past the limit, become the note's last paragraph. */
export function tagsAndNote(labels: string[], paragraphs: string[]) {
  const tags = new Set<Tag>();
  const spare: string[] = [];
  for (const label of labels.map((label) => label.trim()).filter(Boolean)) {
    const tag = TAG_BY_NAME.get(foldForSearch(label));
    if (tag && (tags.has(tag) || tags.size < JOURNAL_LIMITS.tags)) tags.add(tag);
    else spare.push(label);
  }
  return { tags: [...tags], note: [...paragraphs, spare.join(' · ')].filter(Boolean).join('\n\n') };
}

import { ALLERGENS } from '../../content';
import type { Meal } from '../../contracts/content';
import type { Language } from '../../languages';
import { worded, type Wording } from '../wording';
import { MOOD_AIMS } from './mood-aims';
import { PANTRY } from './pantry';

export type Dish = Omit<Meal, 'slot'>;

/** A dish takes its allergens from its ingredients, so the two cannot drift apart. */
export function dish(name: Wording, aim: keyof typeof MOOD_AIMS, ingredients: (keyof typeof PANTRY)[]): Dish {
  const rows = ingredients.map((ingredient) => PANTRY[ingredient]);
  const allergens = rows.flatMap((row) => row.slice(3));
  const list = (language: Language, comma: string) =>
    rows
      .map((row) => worded(row)[language])
      .join(comma)
      .replace(/^./, (first) => first.toUpperCase());
  return {
    name: worded(name),
    moodAim: worded(MOOD_AIMS[aim]),
    ingredients: { en: list('en', ', '), es: list('es', ', '), zh: list('zh', '、') },
    allergens: ALLERGENS.filter((allergen) => allergens.includes(allergen)),
  };
}

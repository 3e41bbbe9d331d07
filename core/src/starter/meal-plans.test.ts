import { expect, test } from 'vitest';
import { ALLERGENS } from '../content';
import { LANGUAGES } from '../languages';
import { STARTER_MEAL_PLANS } from './meal-plans';

const meals = STARTER_MEAL_PLANS.flatMap(({ days }) => days.flatMap((day) => day.meals));

// Written apart from the pantry, and from the words that members read, so that a slip in either one shows.
const SOURCES = {
  gluten: {
    en: /wheat|bread|toast|sandwich|pasta|(?<!rice )noodle|\bbuns?\b|wrapper|cracker|barley|\boat|granola|(soy|oyster) sauce|bean paste|black vinegar/,
    es: /trigo|\bpan\b|bolillo|sándwich|pasta|wantán|galleta|cebada|avena|granola|salsa de (soya|ostión)|doubanjiang|vinagre negro/,
    zh: /(?<!藜)麦|面|馒头|饺子|馄饨|饼干|皮塔|吐司|酱油|蚝油|豆瓣酱|香醋/,
  },
  milk: {
    en: /(?<!soy )milk|yogurt|cheese|(?<!peanut )butter|cream|chocolate|cornbread/,
    es: /leche|yogur|queso|mantequilla|chocolate|pan de maíz/,
    zh: /奶|黄油|巧克力|玉米面包/,
  },
  egg: {
    en: /\beggs?\b|mayonnaise|wonton|cornbread/,
    es: /huevo|mayonesa|wantán|pan de maíz/,
    zh: /蛋|馄饨|玉米面包/,
  },
  fish: { en: /fish|salmon|tuna|sardine/, es: /pescado|salmón|atún|sardina/, zh: /鱼/ },
  shellfish: { en: /shrimp|oyster/, es: /camarones|ostión/, zh: /虾|蚝/ },
  peanut: { en: /peanut|sesame paste/, es: /cacahuate|crema de ajonjolí/, zh: /花生|麻酱/ },
  treeNut: {
    en: /walnut|almond|cashew|granola/,
    es: /nuez|nueces|almendra|granola/,
    zh: /核桃|巴旦木|腰果|坚果|烤麦片/,
  },
  soy: {
    en: /soy|tofu|edamame|oyster sauce|bean paste|chocolate/,
    es: /soya|tofu|edamame|ostión|doubanjiang|chocolate/,
    zh: /豆浆|豆腐|毛豆|酱油|蚝油|豆瓣酱|巧克力/,
  },
  sesame: { en: /sesame|hummus/, es: /ajonjolí|hummus/, zh: /芝麻|香油|鹰嘴豆泥/ },
};

const allergensIn = (text, language) =>
  ALLERGENS.filter((allergen) => SOURCES[allergen][language].test(text[language].toLowerCase()));

test.each(LANGUAGES)('each meal declares exactly the allergens of its ingredients in %s', (language) => {
  for (const { name, ingredients, allergens } of meals) {
    expect(allergens, name.en).toEqual(allergensIn(ingredients, language));
  }
});

test.each(LANGUAGES)('no meal’s name in %s mentions an allergen that it does not declare', (language) => {
  for (const { name, allergens } of meals) {
    expect(allergens, name[language]).toEqual(expect.arrayContaining(allergensIn(name, language)));
  }
});

test('no plan repeats a lunch or a dinner', () => {
  for (const { id, days } of STARTER_MEAL_PLANS) {
    const mains = days.flatMap((day) => day.meals.filter(({ slot }) => ['lunch', 'dinner'].includes(slot)));
    expect(new Set(mains.map(({ name }) => name.en)).size, id).toBe(days.length * 2);
  }
});

import type { MealPlan } from '../contracts/content';
import { BREAKFASTS } from './meals/breakfasts';
import { CHINESE_MAINS } from './meals/chinese-mains';
import { LATIN_AMERICAN_MAINS } from './meals/latin-american-mains';
import { SNACKS } from './meals/snacks';
import { US_MAINS } from './meals/us-mains';

const MAINS = { ...LATIN_AMERICAN_MAINS, ...CHINESE_MAINS, ...US_MAINS };

type Main = keyof typeof MAINS;
type Menu = [breakfast: keyof typeof BREAKFASTS, lunch: Main, snack: keyof typeof SNACKS, dinner: Main];

const daysOf = (menus: Menu[]): MealPlan['days'] =>
  menus.map(([breakfast, lunch, snack, dinner], index) => ({
    day: index + 1,
    meals: [
      { slot: 'breakfast', ...BREAKFASTS[breakfast] },
      { slot: 'lunch', ...MAINS[lunch] },
      { slot: 'snack', ...SNACKS[snack] },
      { slot: 'dinner', ...MAINS[dinner] },
    ],
  }));

// Some members have eating disorders, so no plan names an amount, calls a food good or bad, or promises a result.
export const STARTER_MEAL_PLANS: MealPlan[] = [
  {
    id: 'day-little-energy',
    period: 'daily',
    title: { en: 'When cooking is too much', es: 'Cuando cocinar es demasiado', zh: '没力气做饭的一天' },
    summary: {
      en: 'Four things you can put together in about ten minutes each. Eating something counts.',
      es: 'Cuatro cosas que se preparan en unos diez minutos cada una. Comer algo ya cuenta.',
      zh: '四样吃的，每样十分钟左右就能做好。吃上一点，就很好。',
    },
    days: daysOf([['peanutToast', 'tunaSandwich', 'cheeseAndGrapes', 'greensNoodles']]),
  },
  {
    id: 'day-slow-and-warm',
    period: 'daily',
    title: { en: 'A slow, warm day', es: 'Un día tibio y sin prisa', zh: '暖暖的、慢慢的一天' },
    summary: {
      en: 'Bowls and mugs to wrap your hands around, for a day when everything feels too fast.',
      es: 'Tazas y platos hondos para calentarte las manos cuando todo va demasiado rápido.',
      zh: '当一切都显得太快，就捧一碗热乎的，慢慢吃。',
    },
    days: daysOf([['milletPorridge', 'caldoDePollo', 'hotChocolate', 'lentilSoup']]),
  },
  {
    id: 'day-with-color',
    period: 'daily',
    title: { en: 'Color for a gray day', es: 'Color para un día gris', zh: '给灰色的日子添点颜色' },
    summary: {
      en: 'Bright, crunchy and tangy food, for when the days have begun to taste the same.',
      es: 'Comida colorida, crujiente y con un toque ácido, para cuando todos los días saben igual.',
      zh: '鲜亮、爽脆、带点酸，适合觉得每天都是一个味道的时候。',
    },
    days: daysOf([['yogurtBowl', 'sesameNoodles', 'esquites', 'fishTacos']]),
  },
  {
    id: 'week-chinese-home',
    period: 'weekly',
    title: { en: 'Chinese home cooking', es: 'Cocina casera china', zh: '家常的味道' },
    summary: {
      en: 'A week with a steady rhythm: warm breakfasts, quick stir-fries and soups, and dumplings to fold on the last day.',
      es: 'Una semana de ritmo sereno: desayunos calientes, salteados rápidos, sopas y empanaditas para armar el último día.',
      zh: '安安稳稳的一周：热乎的早饭，快手的小炒和汤，最后一天包顿饺子。',
    },
    days: daysOf([
      ['milletPorridge', 'tomatoAndEgg', 'mandarins', 'tofuStew'],
      ['soyMilkAndBun', 'beefAndBroccoli', 'poachedPear', 'greensNoodles'],
      ['eggCrepe', 'mapoTofu', 'mungBeanSoup', 'shiitakeChicken'],
      ['congee', 'threeTreasures', 'edamame', 'doughDropSoup'],
      ['treasurePorridge', 'riceNoodles', 'sweetPotato', 'steamedFish'],
      ['wontons', 'kungPao', 'sesameSoup', 'ribSoup'],
      ['eggCrepe', 'steamedEgg', 'mandarins', 'dumplings'],
    ]),
  },
  {
    id: 'week-latin-american-table',
    period: 'weekly',
    title: { en: 'A Latin American table', es: 'Sabor de casa', zh: '拉美人家的餐桌' },
    summary: {
      en: 'Beans, corn and generous pots from Mexico to Chile. A week of food that is easy to share.',
      es: 'Frijoles, maíz y ollas generosas, de México a Chile. Una semana de comida fácil de compartir.',
      zh: '从墨西哥到智利的豆子、玉米和大锅炖菜。这一周的饭菜，都适合与人分享。',
    },
    days: daysOf([
      ['molletes', 'arrozConPollo', 'mangoAndLime', 'lentilSoup'],
      ['papayaBowl', 'picadillo', 'guacamole', 'quesadillas'],
      ['galloPinto', 'fishTacos', 'ricePudding', 'calabacitas'],
      ['arepa', 'porotos', 'bananaAndYogurt', 'tunaTostadas'],
      ['pericos', 'lomoSaltado', 'esquites', 'tortillaSoup'],
      ['chilaquiles', 'ajiaco', 'mandarins', 'quinoaSalad'],
      ['rancheros', 'pozole', 'hotChocolate', 'enfrijoladas'],
    ]),
  },
  {
    id: 'week-us-comfort',
    period: 'weekly',
    title: { en: 'Comfort for a busy week', es: 'Consuelo para una semana ocupada', zh: '忙碌一周的暖心饭' },
    summary: {
      en: 'Favorites from US kitchens: five days of quick breakfasts and packed lunches, then two to take your time.',
      es: 'Clásicos de Estados Unidos: cinco días de desayunos rápidos y almuerzos para llevar, y dos para cocinar con calma.',
      zh: '美国家庭的常见菜：前五天早餐快手、午餐好带，后两天慢慢做。',
    },
    days: daysOf([
      ['overnightOats', 'chickenWrap', 'cheeseAndGrapes', 'beanChili'],
      ['avocadoToast', 'chickpeaSalad', 'trailMix', 'chickenNoodleSoup'],
      ['yogurtBowl', 'turkeySandwich', 'appleAndPeanut', 'bakedSalmon'],
      ['bananaOatmeal', 'tunaSandwich', 'hummusAndCarrot', 'macAndCheese'],
      ['peanutToast', 'cobbSalad', 'popcorn', 'pizza'],
      ['pancakes', 'grilledCheese', 'chocolateAndAlmonds', 'beefAndBarley'],
      ['frenchToast', 'cornChowder', 'bakedApple', 'roastChicken'],
    ]),
  },
  {
    id: 'month-three-kitchens',
    period: 'monthly',
    title: { en: 'Thirty days, three kitchens', es: 'Treinta días, tres cocinas', zh: '三十天，三地家常菜' },
    summary: {
      en: 'One less thing to decide for a month. Everyday food from Latin America, China and the US, with no lunch or dinner repeated.',
      es: 'Un mes con una cosa menos que decidir. Comida cotidiana de América Latina, China y Estados Unidos, sin repetir almuerzo ni cena.',
      zh: '一整个月，不用再想吃什么。来自拉美、中国和美国的家常菜，午餐和晚餐都不重样。',
    },
    days: daysOf([
      ['bananaOatmeal', 'tomatoAndEgg', 'mangoAndLime', 'lentilSoup'],
      ['molletes', 'chickpeaSalad', 'sweetPotato', 'steamedFish'],
      ['congee', 'beansAndPlantain', 'appleAndPeanut', 'grilledCheese'],
      ['yogurtBowl', 'beefAndBroccoli', 'guacamole', 'caldoDePollo'],
      ['pericos', 'turkeySandwich', 'poachedPear', 'mapoTofu'],
      ['wontons', 'fishTacos', 'popcorn', 'pizza'],
      ['pancakes', 'dumplings', 'mandarins', 'tortillaSoup'],
      ['milletPorridge', 'arrozConPollo', 'hummusAndCarrot', 'bakedPotato'],
      ['overnightOats', 'pepperPork', 'esquites', 'splitPeaSoup'],
      ['galloPinto', 'tunaSandwich', 'sesameSoup', 'shiitakeChicken'],
      ['eggCrepe', 'quinoaSalad', 'chocolateAndAlmonds', 'spaghetti'],
      ['avocadoToast', 'sesameNoodles', 'ricePudding', 'tinga'],
      ['chilaquiles', 'burger', 'edamame', 'tofuStew'],
      ['treasurePorridge', 'ajiaco', 'bakedApple', 'bakedSalmon'],
      ['peanutToast', 'riceNoodles', 'hotChocolate', 'porotos'],
      ['papayaBowl', 'chickenWrap', 'mandarins', 'doughDropSoup'],
      ['soyMilkAndBun', 'tunaTostadas', 'cheeseAndGrapes', 'beanChili'],
      ['spinachEggs', 'kungPao', 'bananaAndYogurt', 'calabacitas'],
      ['arepa', 'sardinePasta', 'mungBeanSoup', 'tomatoBeef'],
      ['frenchToast', 'garlicShrimp', 'trailMix', 'ribSoup'],
      ['rancheros', 'roastChicken', 'poachedPear', 'greensNoodles'],
      ['congee', 'picadillo', 'mangoAndLime', 'cornChowder'],
      ['bananaOatmeal', 'friedRice', 'hummusAndCarrot', 'enfrijoladas'],
      ['molletes', 'cobbSalad', 'sweetPotato', 'cashewShrimp'],
      ['milletPorridge', 'albondigas', 'appleAndPeanut', 'macAndCheese'],
      ['yogurtBowl', 'threeTreasures', 'guacamole', 'chickenNoodleSoup'],
      ['wontons', 'redBeansAndRice', 'bakedApple', 'quesadillas'],
      ['papayaBowl', 'lomoSaltado', 'popcorn', 'steamedEgg'],
      ['eggCrepe', 'beefAndBarley', 'edamame', 'pozole'],
      ['pancakes', 'pastelDePapa', 'mungBeanSoup', 'hotPot'],
    ]),
  },
];

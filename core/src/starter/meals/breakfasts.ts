import { dish } from './dish';

export const BREAKFASTS = {
  bananaOatmeal: dish(
    ['Oatmeal with banana and walnuts', 'Avena con plátano y nueces', '香蕉核桃燕麦粥'],
    'softStart',
    ['oats', 'milk', 'banana', 'walnuts', 'cinnamon'],
  ),
  overnightOats: dish(['Overnight oats with apple', 'Avena remojada con manzana', '苹果隔夜燕麦'], 'easy', [
    'oats',
    'yogurt',
    'apple',
    'raisins',
  ]),
  peanutToast: dish(
    ['Peanut butter and banana toast', 'Pan tostado con crema de cacahuate y plátano', '花生酱香蕉吐司'],
    'easy',
    ['bread', 'peanutButter', 'banana'],
  ),
  avocadoToast: dish(
    ['Avocado toast with an egg', 'Pan tostado con aguacate y huevo', '牛油果鸡蛋吐司'],
    'ready',
    ['bread', 'avocado', 'egg', 'lime'],
  ),
  yogurtBowl: dish(
    ['Yogurt with berries and granola', 'Yogur con frutos rojos y granola', '莓果麦片酸奶碗'],
    'colour',
    ['yogurt', 'berries', 'granola', 'honey'],
  ),
  pancakes: dish(['Pancakes with berries', 'Panqueques con frutos rojos', '莓果松饼'], 'slowMorning', [
    'flour',
    'egg',
    'milk',
    'butter',
    'berries',
  ]),
  spinachEggs: dish(
    ['Scrambled eggs with spinach', 'Huevos revueltos con espinaca', '菠菜炒蛋配面包'],
    'ready',
    ['egg', 'spinach', 'butter', 'bread'],
  ),
  frenchToast: dish(
    ['French toast with pear', 'Torrejas con pera y canela', '法式吐司配梨片'],
    'slowMorning',
    ['bread', 'egg', 'milk', 'pear', 'cinnamon'],
  ),
  rancheros: dish(['Huevos rancheros', 'Huevos rancheros', '墨西哥乡村煎蛋'], 'brightStart', [
    'egg',
    'cornTortilla',
    'salsa',
    'pintoBeans',
  ]),
  molletes: dish(
    ['Molletes: warm rolls with beans and cheese', 'Molletes con pico de gallo', '豆泥奶酪烤面包'],
    'home',
    ['roll', 'pintoBeans', 'cheese', 'tomato', 'onion'],
  ),
  chilaquiles: dish(['Chilaquiles in red salsa', 'Chilaquiles rojos', '红酱烩玉米片'], 'senses', [
    'cornTortilla',
    'salsa',
    'freshCheese',
    'cream',
    'onion',
  ]),
  arepa: dish(['Arepa with fresh cheese', 'Arepa con queso', '鲜奶酪夹心玉米饼'], 'hands', [
    'cornmeal',
    'freshCheese',
    'butter',
  ]),
  galloPinto: dish(
    ['Gallo pinto: rice and beans with an egg', 'Gallo pinto con huevo', '芸豆炒饭配煎蛋'],
    'lasting',
    ['rice', 'blackBeans', 'egg', 'bellPepper', 'cilantro'],
  ),
  papayaBowl: dish(
    ['Papaya with yogurt and pumpkin seeds', 'Papaya con yogur y semillas de calabaza', '木瓜南瓜子酸奶'],
    'fresh',
    ['papaya', 'yogurt', 'pumpkinSeeds', 'honey'],
  ),
  pericos: dish(
    ['Colombian scrambled eggs with an arepa', 'Huevos pericos con arepa', '番茄葱花炒蛋配玉米饼'],
    'brightStart',
    ['egg', 'tomato', 'scallion', 'cornmeal'],
  ),
  milletPorridge: dish(
    [
      'Millet and pumpkin porridge with a boiled egg',
      'Mijo cremoso con calabaza y huevo cocido',
      '南瓜小米粥配水煮蛋',
    ],
    'softStart',
    ['millet', 'pumpkin', 'redDates', 'egg'],
  ),
  congee: dish(['Chicken and ginger congee', 'Arroz caldoso con pollo y jengibre', '姜丝鸡肉粥'], 'gentle', [
    'rice',
    'chicken',
    'ginger',
    'scallion',
  ]),
  soyMilkAndBun: dish(
    [
      'Warm soy milk, a steamed bun and a tea egg',
      'Bebida de soya, pan al vapor y huevo al té',
      '豆浆、馒头和茶叶蛋',
    ],
    'familiar',
    ['soyMilk', 'steamedBun', 'egg', 'soySauce'],
  ),
  eggCrepe: dish(['Egg and scallion crepe', 'Crepa de huevo y cebollín', '葱花鸡蛋饼'], 'brightStart', [
    'flour',
    'egg',
    'scallion',
  ]),
  wontons: dish(['Wonton soup', 'Sopa de wantán', '紫菜小馄饨'], 'steady', [
    'wontonWrappers',
    'pork',
    'seaweed',
    'scallion',
    'sesameOil',
  ]),
  treasurePorridge: dish(['Eight-treasure porridge', 'Arroz dulce de los ocho tesoros', '八宝粥'], 'home', [
    'rice',
    'adzuki',
    'redDates',
    'peanuts',
    'walnuts',
    'raisins',
  ]),
};

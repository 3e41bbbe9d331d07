import { dish } from './dish';

export const SNACKS = {
  appleAndPeanut: dish(
    ['Apple slices with peanut butter', 'Manzana con crema de cacahuate', '苹果片蘸花生酱'],
    'lasting',
    ['apple', 'peanutButter'],
  ),
  trailMix: dish(['Nuts, seeds and raisins', 'Nueces, semillas y pasas', '坚果葡萄干'], 'easy', [
    'walnuts',
    'almonds',
    'pumpkinSeeds',
    'raisins',
  ]),
  cheeseAndGrapes: dish(
    ['Cheese, crackers and grapes', 'Queso con galletas y uvas', '奶酪、饼干和葡萄'],
    'pause',
    ['cheese', 'crackers', 'grapes'],
  ),
  hummusAndCarrot: dish(
    ['Hummus with carrots and pita', 'Hummus con zanahoria y pan pita', '鹰嘴豆泥配胡萝卜和皮塔饼'],
    'colour',
    ['hummus', 'carrot', 'pita'],
  ),
  popcorn: dish(['Freshly popped popcorn', 'Palomitas recién hechas', '现做爆米花'], 'playful', [
    'popcorn',
    'butter',
    'salt',
  ]),
  chocolateAndAlmonds: dish(
    ['Dark chocolate and almonds', 'Chocolate amargo con almendras', '黑巧克力配巴旦木'],
    'pleasure',
    ['chocolate', 'almonds'],
  ),
  bakedApple: dish(['Baked apple with cinnamon', 'Manzana al horno con canela', '肉桂烤苹果'], 'comfort', [
    'apple',
    'cinnamon',
    'honey',
  ]),
  bananaAndYogurt: dish(['A banana and some yogurt', 'Un plátano con yogur', '香蕉配酸奶'], 'gentle', [
    'banana',
    'yogurt',
  ]),
  mangoAndLime: dish(['Mango with lime and chili', 'Mango con limón y chile', '青柠辣椒拌芒果'], 'senses', [
    'mango',
    'lime',
    'chili',
  ]),
  hotChocolate: dish(
    ['Cinnamon hot chocolate with bread', 'Chocolate caliente con pan', '肉桂热巧克力配面包'],
    'warmHands',
    ['milk', 'chocolate', 'cinnamon', 'bread'],
  ),
  guacamole: dish(['Guacamole with tostadas', 'Guacamole con tostadas', '牛油果酱配玉米脆饼'], 'share', [
    'avocado',
    'tomato',
    'onion',
    'lime',
    'tostadas',
  ]),
  ricePudding: dish(['Rice pudding', 'Arroz con leche', '肉桂牛奶米布丁'], 'home', [
    'rice',
    'milk',
    'cinnamon',
    'raisins',
    'sugar',
  ]),
  esquites: dish(['Street corn in a cup', 'Esquites', '墨西哥街头玉米杯'], 'playful', [
    'corn',
    'mayonnaise',
    'freshCheese',
    'lime',
    'chili',
  ]),
  mandarins: dish(['Mandarins and walnuts', 'Mandarinas y nueces', '橘子和核桃'], 'notice', [
    'mandarin',
    'walnuts',
  ]),
  sweetPotato: dish(['Roasted sweet potato', 'Camote asado', '烤红薯'], 'warmHands', ['sweetPotato']),
  poachedPear: dish(['Pear poached with red dates', 'Pera cocida con dátiles chinos', '红枣炖梨'], 'pause', [
    'pear',
    'redDates',
    'sugar',
  ]),
  edamame: dish(['Edamame in the pod', 'Edamame en su vaina', '盐水毛豆'], 'notice', ['edamame', 'salt']),
  sesameSoup: dish(['Sweet black sesame soup', 'Atole de ajonjolí negro', '黑芝麻糊'], 'comfort', [
    'sesame',
    'rice',
    'sugar',
  ]),
  mungBeanSoup: dish(
    ['Chilled sweet mung bean soup', 'Sopa dulce y fría de frijol mungo', '绿豆汤'],
    'fresh',
    ['mungBeans', 'sugar'],
  ),
};

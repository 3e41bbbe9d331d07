import { dish } from './dish';

export const LATIN_AMERICAN_MAINS = {
  lentilSoup: dish(['Lentil soup with spinach', 'Sopa de lentejas con espinaca', '菠菜小扁豆汤'], 'steady', [
    'lentils',
    'spinach',
    'carrot',
    'tomato',
    'onion',
  ]),
  caldoDePollo: dish(
    ['Chicken and vegetable soup with rice', 'Caldo de pollo con verduras y arroz', '墨西哥蔬菜鸡汤配米饭'],
    'home',
    ['chicken', 'carrot', 'zucchini', 'potato', 'rice', 'lime'],
  ),
  fishTacos: dish(
    ['Fish tacos with cabbage and lime', 'Tacos de pescado con repollo y limón', '青柠鱼肉塔可'],
    'senses',
    ['whiteFish', 'cornTortilla', 'cabbage', 'avocado', 'lime'],
  ),
  quesadillas: dish(['Mushroom quesadillas', 'Quesadillas de champiñones', '蘑菇奶酪夹饼'], 'easy', [
    'cornTortilla',
    'cheese',
    'mushrooms',
    'salsa',
  ]),
  enfrijoladas: dish(
    ['Enfrijoladas: tortillas in bean sauce', 'Enfrijoladas con queso fresco', '芸豆酱玉米卷'],
    'comfort',
    ['cornTortilla', 'blackBeans', 'freshCheese', 'onion'],
  ),
  tinga: dish(['Chicken tinga tostadas', 'Tostadas de tinga de pollo', '番茄辣鸡丝配玉米脆饼'], 'share', [
    'chicken',
    'tomato',
    'onion',
    'chili',
    'tostadas',
    'cream',
  ]),
  tortillaSoup: dish(['Tortilla soup', 'Sopa de tortilla', '玉米饼番茄汤'], 'senses', [
    'cornTortilla',
    'tomato',
    'chili',
    'avocado',
    'freshCheese',
  ]),
  picadillo: dish(
    ['Picadillo: beef and potato hash with rice', 'Picadillo con arroz', '土豆牛肉末配米饭'],
    'familiar',
    ['beef', 'potato', 'carrot', 'tomato', 'rice'],
  ),
  pozole: dish(['Chicken pozole', 'Pozole de pollo', '墨西哥玉米炖鸡汤'], 'share', [
    'hominy',
    'chicken',
    'chili',
    'radish',
    'lettuce',
    'lime',
  ]),
  albondigas: dish(['Meatball soup', 'Albóndigas en caldillo', '番茄牛肉丸汤'], 'hands', [
    'beef',
    'rice',
    'egg',
    'tomato',
    'zucchini',
  ]),
  calabacitas: dish(
    ['Zucchini and corn with cheese', 'Calabacitas con maíz y queso', '奶酪玉米烩西葫芦'],
    'colour',
    ['zucchini', 'corn', 'tomato', 'freshCheese', 'cornTortilla'],
  ),
  tunaTostadas: dish(
    ['Tuna and avocado tostadas', 'Tostadas de atún con aguacate', '金枪鱼牛油果玉米脆饼'],
    'easy',
    ['tuna', 'avocado', 'tomato', 'lime', 'tostadas'],
  ),
  beansAndPlantain: dish(
    [
      'Black beans, rice and sweet plantain',
      'Frijoles negros con arroz y plátano maduro',
      '黑芸豆饭配煎大蕉',
    ],
    'grounded',
    ['blackBeans', 'rice', 'plantain', 'onion', 'garlic'],
  ),
  arrozConPollo: dish(
    ['Arroz con pollo: chicken and rice in one pot', 'Arroz con pollo', '拉美鸡肉焖饭'],
    'ahead',
    ['rice', 'chicken', 'peas', 'bellPepper', 'carrot'],
  ),
  ajiaco: dish(
    ['Ajiaco: chicken, potato and corn soup', 'Ajiaco con aguacate', '哥伦比亚土豆鸡汤'],
    'simmer',
    ['chicken', 'potato', 'corn', 'cream', 'avocado'],
  ),
  lomoSaltado: dish(['Lomo saltado: Peruvian beef stir-fry', 'Lomo saltado', '秘鲁番茄炒牛肉'], 'proud', [
    'beef',
    'tomato',
    'onion',
    'potato',
    'soySauce',
    'rice',
  ]),
  quinoaSalad: dish(
    [
      'Quinoa salad with corn and fresh cheese',
      'Ensalada de quinua con maíz y queso fresco',
      '玉米鲜奶酪藜麦沙拉',
    ],
    'fresh',
    ['quinoa', 'corn', 'tomato', 'freshCheese', 'lime'],
  ),
  porotos: dish(['Chilean bean and pumpkin stew', 'Porotos granados', '智利南瓜炖芸豆'], 'grounded', [
    'whiteBeans',
    'pumpkin',
    'corn',
    'basil',
  ]),
  garlicShrimp: dish(
    ['Garlic shrimp with rice', 'Camarones al ajillo con arroz', '蒜香虾仁配米饭'],
    'pleasure',
    ['shrimp', 'garlic', 'oliveOil', 'lime', 'rice'],
  ),
  pastelDePapa: dish(['Beef and potato bake', 'Pastel de papa', '牛肉末烤土豆泥'], 'comfort', [
    'potato',
    'beef',
    'onion',
    'egg',
    'milk',
    'butter',
  ]),
};

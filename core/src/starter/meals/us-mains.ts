import { dish } from './dish';

export const US_MAINS = {
  chickenNoodleSoup: dish(['Chicken noodle soup', 'Sopa de pollo con fideos', '美式鸡肉面条汤'], 'home', [
    'chicken',
    'noodles',
    'carrot',
    'celery',
    'onion',
  ]),
  grilledCheese: dish(
    [
      'Grilled cheese with tomato soup',
      'Sándwich de queso fundido con sopa de tomate',
      '烤奶酪三明治配番茄汤',
    ],
    'comfort',
    ['bread', 'cheese', 'butter', 'tomato', 'onion'],
  ),
  bakedSalmon: dish(
    ['Baked salmon with sweet potato', 'Salmón al horno con camote', '烤三文鱼配红薯'],
    'proud',
    ['salmon', 'sweetPotato', 'broccoli', 'lemon', 'oliveOil'],
  ),
  beanChili: dish(
    ['Bean chili with cornbread', 'Chili de frijoles con pan de maíz', '香辣炖芸豆配玉米面包'],
    'ahead',
    ['redBeans', 'blackBeans', 'tomato', 'chili', 'cornbread'],
  ),
  turkeySandwich: dish(
    ['Turkey and avocado sandwich', 'Sándwich de pavo con aguacate', '火鸡肉牛油果三明治'],
    'easy',
    ['bread', 'turkey', 'avocado', 'lettuce', 'tomato'],
  ),
  tunaSandwich: dish(['Tuna salad sandwich', 'Sándwich de ensalada de atún', '金枪鱼三明治'], 'familiar', [
    'bread',
    'tuna',
    'mayonnaise',
    'celery',
  ]),
  macAndCheese: dish(
    ['Mac and cheese with broccoli', 'Macarrones con queso y brócoli', '西兰花奶酪通心粉'],
    'comfort',
    ['pasta', 'cheese', 'milk', 'butter', 'broccoli'],
  ),
  roastChicken: dish(['Roast chicken and vegetables', 'Pollo al horno con verduras', '烤鸡配时蔬'], 'share', [
    'chicken',
    'potato',
    'carrot',
    'onion',
    'oliveOil',
  ]),
  bakedPotato: dish(
    ['Baked potato with beans and cheese', 'Papa al horno con frijoles y queso', '芸豆奶酪烤土豆'],
    'grounded',
    ['potato', 'pintoBeans', 'cheese', 'scallion'],
  ),
  spaghetti: dish(['Spaghetti with meat sauce', 'Espagueti con salsa de carne', '番茄肉酱意面'], 'familiar', [
    'pasta',
    'beef',
    'tomato',
    'garlic',
    'cheese',
  ]),
  chickpeaSalad: dish(
    [
      'Chickpea and cucumber salad with pita',
      'Ensalada de garbanzos y pepino con pan pita',
      '鹰嘴豆黄瓜沙拉配皮塔饼',
    ],
    'fresh',
    ['chickpeas', 'cucumber', 'tomato', 'lemon', 'oliveOil', 'pita'],
  ),
  cornChowder: dish(['Corn and potato chowder', 'Crema de maíz con papa', '玉米土豆浓汤'], 'steady', [
    'corn',
    'potato',
    'milk',
    'butter',
    'onion',
  ]),
  chickenWrap: dish(['Chicken and hummus wrap', 'Rollo de pollo con hummus', '鸡肉鹰嘴豆泥卷饼'], 'lasting', [
    'flourTortilla',
    'chicken',
    'hummus',
    'lettuce',
    'carrot',
  ]),
  beefAndBarley: dish(['Beef and barley stew', 'Estofado de res con cebada', '大麦炖牛肉'], 'simmer', [
    'beef',
    'barley',
    'carrot',
    'mushrooms',
    'celery',
  ]),
  redBeansAndRice: dish(
    ['Louisiana red beans and rice', 'Frijoles rojos con arroz al estilo de Luisiana', '路易斯安那红腰豆饭'],
    'grounded',
    ['redBeans', 'rice', 'bellPepper', 'celery', 'onion'],
  ),
  burger: dish(
    ['Homemade burger with potato wedges', 'Hamburguesa casera con papas en gajos', '自制汉堡配薯角'],
    'pleasure',
    ['beef', 'roll', 'lettuce', 'tomato', 'potato'],
  ),
  splitPeaSoup: dish(['Split pea soup with bread', 'Sopa de arvejas con pan', '豌豆浓汤配面包'], 'steady', [
    'splitPeas',
    'carrot',
    'onion',
    'celery',
    'bread',
  ]),
  cobbSalad: dish(['Cobb salad with bread', 'Ensalada Cobb con pan', '考伯沙拉配面包'], 'colour', [
    'lettuce',
    'chicken',
    'egg',
    'avocado',
    'cheese',
    'bread',
  ]),
  pizza: dish(['Homemade vegetable pizza', 'Pizza casera de verduras', '自制蔬菜比萨'], 'hands', [
    'flour',
    'tomato',
    'cheese',
    'bellPepper',
    'mushrooms',
  ]),
  sardinePasta: dish(
    ['Pasta with sardines and lemon', 'Pasta con sardinas y limón', '柠檬沙丁鱼意面'],
    'senses',
    ['pasta', 'sardines', 'lemon', 'garlic', 'greenBeans'],
  ),
};

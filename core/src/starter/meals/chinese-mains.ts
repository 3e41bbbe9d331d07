import { dish } from './dish';

export const CHINESE_MAINS = {
  tomatoAndEgg: dish(
    ['Tomato and egg stir-fry with rice', 'Huevo salteado con tomate y arroz', '番茄炒蛋配米饭'],
    'familiar',
    ['tomato', 'egg', 'scallion', 'rice'],
  ),
  steamedFish: dish(
    ['Steamed fish with ginger and rice', 'Pescado al vapor con jengibre y arroz', '清蒸鱼配米饭'],
    'proud',
    ['whiteFish', 'ginger', 'scallion', 'soySauce', 'rice'],
  ),
  mapoTofu: dish(['Mapo tofu with rice', 'Tofu picante mapo con arroz', '麻婆豆腐配米饭'], 'senses', [
    'tofu',
    'pork',
    'chiliBeanPaste',
    'garlic',
    'rice',
  ]),
  dumplings: dish(
    ['Pork and cabbage dumplings', 'Empanaditas chinas de cerdo y col', '白菜猪肉饺子'],
    'hands',
    ['dumplingWrappers', 'pork', 'napa', 'ginger', 'soySauce', 'sesameOil'],
  ),
  friedRice: dish(['Egg fried rice with peas', 'Arroz frito con huevo y arvejas', '豌豆蛋炒饭'], 'easy', [
    'rice',
    'egg',
    'peas',
    'carrot',
    'scallion',
  ]),
  beefAndBroccoli: dish(
    ['Beef and broccoli with rice', 'Res con brócoli y arroz', '西兰花炒牛肉配米饭'],
    'lasting',
    ['beef', 'broccoli', 'garlic', 'oysterSauce', 'rice'],
  ),
  greensNoodles: dish(
    ['Noodle soup with greens and an egg', 'Sopa de fideos con verduras y huevo', '青菜鸡蛋面'],
    'gentle',
    ['noodles', 'bokChoy', 'egg', 'soySauce', 'sesameOil'],
  ),
  ribSoup: dish(
    ['Pork rib and corn soup with rice', 'Caldo de costilla con maíz y arroz', '玉米排骨汤配米饭'],
    'simmer',
    ['ribs', 'corn', 'carrot', 'ginger', 'rice'],
  ),
  kungPao: dish(['Kung pao chicken with rice', 'Pollo kung pao con arroz', '宫保鸡丁配米饭'], 'senses', [
    'chicken',
    'peanuts',
    'chili',
    'soySauce',
    'blackVinegar',
    'rice',
  ]),
  shiitakeChicken: dish(
    ['Chicken and shiitake rice pot', 'Cazuela de arroz con pollo y shiitake', '香菇鸡肉焖饭'],
    'home',
    ['chicken', 'shiitake', 'rice', 'carrot', 'soySauce'],
  ),
  sesameNoodles: dish(
    ['Cold sesame noodles with cucumber', 'Fideos fríos con ajonjolí y pepino', '麻酱黄瓜凉面'],
    'fresh',
    ['noodles', 'sesamePaste', 'cucumber', 'soySauce', 'blackVinegar'],
  ),
  tofuStew: dish(
    ['Tofu and cabbage stew with rice', 'Guiso de tofu y col china con arroz', '白菜炖豆腐配米饭'],
    'steady',
    ['tofu', 'napa', 'shiitake', 'ginger', 'rice'],
  ),
  steamedEgg: dish(
    [
      'Silky steamed egg with shrimp and rice',
      'Flan salado de huevo con camarones y arroz',
      '虾仁蒸蛋配米饭',
    ],
    'gentle',
    ['egg', 'shrimp', 'scallion', 'soySauce', 'rice'],
  ),
  threeTreasures: dish(
    ['Eggplant, potato and peppers with rice', 'Berenjena, papa y pimiento con arroz', '地三鲜配米饭'],
    'grounded',
    ['eggplant', 'potato', 'bellPepper', 'soySauce', 'rice'],
  ),
  tomatoBeef: dish(
    ['Slow-cooked beef and tomato with rice', 'Res guisada con tomate y arroz', '番茄炖牛腩配米饭'],
    'ahead',
    ['beef', 'tomato', 'potato', 'ginger', 'rice'],
  ),
  riceNoodles: dish(
    ['Stir-fried rice noodles with vegetables', 'Fideos de arroz salteados con verduras', '家常炒米粉'],
    'colour',
    ['riceNoodles', 'cabbage', 'carrot', 'egg', 'soySauce'],
  ),
  cashewShrimp: dish(
    ['Shrimp with cashews, celery and rice', 'Camarones con nuez de la India y arroz', '腰果虾仁配米饭'],
    'pleasure',
    ['shrimp', 'cashews', 'celery', 'ginger', 'rice'],
  ),
  doughDropSoup: dish(
    ['Tomato soup with little dumplings', 'Sopa de tomate con bolitas de masa', '番茄疙瘩汤'],
    'comfort',
    ['flour', 'tomato', 'egg', 'spinach', 'sesameOil'],
  ),
  pepperPork: dish(
    ['Shredded pork and peppers with rice', 'Tiras de cerdo con pimiento y arroz', '甜椒肉丝配米饭'],
    'familiar',
    ['pork', 'bellPepper', 'garlic', 'soySauce', 'rice'],
  ),
  hotPot: dish(['A simple hot pot at home', 'Olla caliente china en casa', '家常小火锅'], 'share', [
    'beef',
    'tofu',
    'napa',
    'mushrooms',
    'noodles',
    'sesamePaste',
  ]),
};

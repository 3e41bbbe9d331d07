import { plainWords } from './plain-words';

// Patterns read the output of `plainWords`, and all languages are always checked, since people mix them.
// Needless advice costs a glance and missed advice can cost a life, so any mention of the chest or of breathing counts.

/** English or Spanish words that start like one of these. */
const starts = (...stems: string[]) => `\\b(?:${stems.join('|')})`;
const around = (one: string, other: string, gap: number) =>
  `(?:${one}).{0,${gap}}(?:${other})|(?:${other}).{0,${gap}}(?:${one})`;
/** Both within a few words, in either order. */
const near = (one: string, other: string) => around(starts(one), starts(other), 30);
const nearInChinese = (one: string, other: string) => around(one, other, 6);

const CANNOT =
  '(?:cant|cannot|can not|couldnt|unable to|trouble|difficulty|hard to|struggling to|can barely)';
const NO_PUEDE = '(?:no (?:puedo|puede|logro|logra)|cuesta(?: trabajo| mucho)?|dificultad (?:para|al))';

/** In the order of precedence, for a search that names more than one. */
const SIGNS = {
  poisoning: [
    starts('over ?dos', 'poison(?! ivy| oak)', 'carbon monoxide', 'gas leak', 'od(?:d|ed)?\\b'),
    near(
      'took|taken|swallow|ate\\b',
      '(?:too many|too much|a lot|all|bottle|handful|bunch|\\d\\d+) (?:\\w+ ){0,3}(?:pills|tablets|meds|medic|painkillers|tylenol|ibuprofen|aspirin)',
    ),
    near('drank|drunk|swallow', 'bleach|pesticide|antifreeze|detergent|batter'),
    starts('sobredosis', 'veneno', 'envenen', 'intoxica', 'monoxido', 'fuga de gas'),
    near(
      'tom[eoa]|trag',
      '(?:much[ao]s?|demasiad[ao]s?|tod[ao]s|frasco|caja|monton|\\d\\d+) (?:\\w+ ){0,3}(?:pastillas|pildoras|medic|paracetamol|clonazepam)',
    ),
    near('tom[eoa]|trag|bebi', 'cloro|lejia|lavandina|raticida|pesticida|insecticida'),
    '中毒|服毒|[农農鼠][药藥]|百草枯|敌敌畏|煤气|一氧化碳',
    nearInChinese(
      '[药藥]|布洛芬|安定',
      '[过過]量|吃多了|太多|很多|好多|[一整半][瓶把盒]|[十\\d]\\d?[十\\d][片粒颗]|十[片粒颗]',
    ),
  ],
  stroke: [
    starts(
      '(?:mini)?strokes?\\b',
      'slur',
      'paraly',
      'aneurysm',
      'thunderclap',
      'double vision',
      'seeing double',
    ),
    near('face|facial|mouth|smile', 'droop|numb|sag|lopsided|crooked|uneven|fall'),
    near(
      'one side|left side|right side|half|(?:one|left|right) (?:arm|leg|hand)',
      'numb|weak|limp|tingl|dead',
    ),
    near('arms?\\b', 'numb|weak|limp'),
    near('sudden', 'numb|weak|confus|blind|vision|sight|dizz|headache|balance'),
    near('head', 'worst|severe|unbearable|excruciating|explod'),
    near('speech|words|talk|speak', 'garbled|jumbled|wrong|wont come|funny|strange|weird|nonsense'),
    near('los[ts]|losing|blurr|dark', 'vision|sight'),
    starts('(?:lost|losing|loss of|no) (?:feeling|sensation) in'),
    starts(`${CANNOT} (?:speak|talk|see|walk|smile|(?:move|feel|lift|raise) (?:my|his|her|their|one|half))`),
    starts(
      'derrame',
      'ictus',
      'acv\\b',
      'evc\\b',
      'embolia',
      'cerebrovascular',
      'infarto cerebral',
      'aneurisma',
      'parali[sz]',
      '(?:veo|vision) doble',
      'arrastr\\w+ las palabras',
      'balbuce',
      'no [ml]e salen las palabras',
      'veo (?:todo )?negro',
    ),
    near(
      'cara\\b|boca|rostro|sonrisa',
      'caid|cay[oe]|cae\\b|torci|tuerc|chuec|enchuec|dormid|durmi|duerm|adormec|entum|desvi|de lado',
    ),
    near(
      'un lado|lado (?:izquierdo|derecho)|mitad|medio cuerpo|brazo',
      'dormid|durmi|duerm|adormec|entum|debil|fuerza|hormigue|no siento',
    ),
    near('repent|de pronto|subit|de golpe', 'debil|confus|cieg|vista|vision|no veo|mareo|cabeza|equilibrio'),
    near('cabeza', 'peor|muy fuerte|fuertisimo|insoportable|intenso|explot|estall'),
    near('lengua', 'traba\\b|trabo\\b|trabad'),
    near('perdi|nubl|borros', 'vista|vision|veo'),
    starts(
      'perdi\\w* el habla',
      'habl\\w+ (?:raro|enredado|incoheren)',
      'no sient[eo] (?:el|las?|los|mis?|una?)\\b',
    ),
    starts(`${NO_PUEDE} (?:hablar|ver\\b|caminar|sonreir|mover|levantar (?:el|la|un))`),
    '中[风風]|卒中|[脑腦](?:梗|出血|溢血|血栓)|[瘫癱]|半身不遂|失[语語明]|重影|眼前[发發一]黑|不[听聽]使[唤喚]|[动動]不了|看不[见見]|口[齿齒]不清|大舌[头頭]',
    nearInChinese('[脸臉嘴]|口角|面部', '歪|斜|麻|垂|耷拉|[没沒][感知][觉覺]'),
    nearInChinese(
      '[一半单單左右][边邊侧側身]|一[只条]|[左右][手腿]|手臂|胳膊',
      '麻|[无無没沒]力|[没沒](?:劲|知[觉覺])|抬不|[动動]不了|使不上',
    ),
    nearInChinese('突然|忽然', '麻|[无無没沒]力|看不清|糊涂|[头頭].{0,2}[痛疼晕暈]|站不[稳穩]'),
    nearInChinese('[头頭]', '[剧劇]烈|欲裂|炸|受不了'),
    '[说說讲講][话話]?(?:含糊|不清|不利索|困[难難])|[说說]不[出了][话話]',
  ],
  heart: [
    starts(
      'che?st',
      'hearts?\\b',
      'heartattack',
      'cardiac',
      'angina\\b',
      'palpita',
      'arrhythm',
      'sternum',
      'breastbone',
    ),
    near('heartbeat|pulse', 'irregular|racing|skip|no\\b|rapid'),
    near('left arm|jaw and arm|arm and jaw', 'pain|hurt|ach'),
    near('ribs?\\b', 'pressure|crush|squeez'),
    starts('cold sweat', 'sud\\w+ frio'),
    near('spread|radiat', 'jaw|arm'),
    near('latido|pulso', 'irregular|acelerad'),
    starts(
      'pe?cho',
      'pexo',
      'torax',
      'toracic',
      'corazon',
      '(?:pre)?infart',
      'taquicardia',
      'arritmia',
      'esternon',
    ),
    near('brazo izquierdo', 'dolor|duele'),
    '胸|冷汗|心(?:[脏臟口梗肌绞絞悸慌痛律窝窩]|前区)|心跳.{0,3}(?:停|不齐|[乱亂]|[很太过過好别常超]快|厉害)',
    nearInChinese('左(?:臂|手臂|胳膊)', '[痛疼]'),
  ],
  breathing: [
    starts(
      'breath',
      'breth',
      'lungs?\\b',
      'chok(?!ed up)',
      'suffocat',
      'gasp',
      'wheez',
      'asthma',
      'anaphyla',
      'allergic reaction',
      '(?:no|enough|get|any|for) air\\b',
    ),
    near('throat|tongue|lips?\\b|airway', 'swell|swollen|clos[ei]|blue|purple|block|stuck'),
    starts(`${CANNOT} swallow`, 'turn\\w* blue'),
    starts(
      'respir',
      'pulmon',
      'ahog',
      'asfixi',
      'atragant',
      'atorad',
      'sofoc',
      'asma',
      'disnea',
      'anafila',
      'reaccion alergica',
    ),
    near('aire|aliento', 'falta|sin\\b|no (?:me|le|puedo|puede)\\b|se me va|cuesta|jalar'),
    near('garganta|lengua|labio', 'hinch|cierra|cerr[aeo]|morad|azul'),
    starts(`${NO_PUEDE} tragar`),
    '呼吸|肺|[气氣]不[够夠]|憋(?:[闷悶]|得慌)|喘|窒息|噎住|[气氣][短促急]|憋[气氣]|[透上吸][不][过過上来來进].?[气氣]|上[气氣]不接|[严嚴]重[过過]敏|吞咽困难',
    nearInChinese('喉|嗓子|舌|唇', '[肿腫]|紫|卡住'),
  ],
  other: [
    starts(
      'emergenc',
      'ambulanc',
      '911',
      'faint',
      '(?:pass|black)\\w* out',
      'unconscious',
      'unresponsive',
      'collaps',
      'seiz',
      'convuls',
      'wont wake',
      'concussion',
      'ha?emorr?h?ag',
      'blood clot',
      'appendicitis',
      'meningitis',
      'sepsis',
      'heatstroke',
    ),
    near('blood', 'cough|vomit|throw|threw|puk|spit|stool|poop|urine|pee|lot of'),
    starts('bleed', 'i(?:m| am) dying', 'snake ?bite', 'scorpion'),
    near('bit', 'snake'),
    near('blood (?:pressure|sugar)', 'high|low'),
    near('azucar|glucosa', 'baj[ao]|alta|subio'),
    near('calf|leg\\b', 'swollen|swelling'),
    near('pain|hurt', 'severe|unbearable|excruciating|sudden|extreme'),
    near('fever', 'high|stiff neck|rash'),
    starts('(?:hit|banged) (?:my|his|her|their) head', 'head injury', 'black stool'),
    starts(
      'urgencia',
      'desmay',
      'desvanec',
      'inconsciente',
      'no (?:despierta|reacciona|responde)',
      'epilep',
      'desangr',
      'trombosis',
      'apendicitis',
      'golpe de calor',
      'heces negras',
    ),
    near('perdi', 'conocimiento|con[s]?ciencia'),
    near('sangre', 'tos|vomit|escup|heces|orin|mucha'),
    starts('sangr[ao]', 'me (?:voy a morir|estoy muriendo)', 'alacran', 'escorpion', 'vibora', 'serpiente'),
    near('presion', 'alta|altisima'),
    near('pantorrilla|pierna\\b', 'hinch'),
    near('dolor|duele', 'insoportable|muy fuerte|intenso|repentino|muchisimo'),
    near('fiebre', 'alta|cuello|manchas'),
    near('golpe|pegue', 'cabeza'),
    '急救|急[诊診]|救[护護][车車]|[晕暈昏](?:倒|厥|迷|[过過]去)|休克|抽搐|[癫癲][痫癇]|惊厥|叫不醒|不省人事|失去[意知]|意[识識](?:模糊|不清)|口吐白沫',
    '[吐咳咯呕嘔便尿].?血|[流出].{0,3}血|血[压壓].{0,2}高|蛇咬|低血糖|人[晕暈]了|快不行了|血.{0,2}(?:不止|止不住)|黑便|高[烧燒]|中暑|[剧劇]痛|[剧劇]烈.{0,2}[痛疼]|[痛疼]得(?:厉害|受不了)|阑尾炎|脑膜炎|血栓',
    nearInChinese('[头頭]', '撞|摔'),
  ],
};

export type Emergency = keyof typeof SIGNS;

/** Everyday phrases that only share a word with a warning sign. */
const HARMLESS =
  /hold\w* (?:my |your |the )?breath|bad breath|broken heart|corazon roto|(?:conten|aguant)\w+ la respiracion|屏住呼吸|含胸/g;

const PATTERNS = Object.entries(SIGNS).map(([kind, signs]) => ({
  kind: kind as Emergency,
  pattern: new RegExp(signs.join('|')),
}));

/** The kind of medical emergency that a search may describe. */
export function emergencyIn(search: string): Emergency | undefined {
  const words = plainWords(search).replace(HARMLESS, '').replace('heat stroke', 'heatstroke');
  return PATTERNS.find(({ pattern }) => pattern.test(words))?.kind;
}

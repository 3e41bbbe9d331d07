import { plainWords } from './plain-words';

/** Ways to say the same thing in the three languages. Each pattern matches whole words of `plainWords`. */
const MEANINGS: Record<string, [englishAndSpanish: string, chinese: string]> = {
  pain: [
    'pain\\w*|ach(?:e|es|y|ing)|hurt\\w*|sore\\w*|dolor\\w*|duelen?|adolorid\\w+',
    '不舒服|难受|[疼痛酸]',
  ],
  tense: [
    'tens[eoai]\\w*|tight\\w*|stiff\\w*|knots?|rigid\\w*|ties[oa]s?|contractur\\w+|nudos?|stress\\w*|estres\\w*|an[sx]i\\w+|nerv\\w+',
    '紧[绷张]|焦虑|压力|[僵硬紧緊]',
  ],
  tired: [
    'tired\\w*|exhaust\\w*|fatig\\w+|weary|drained|energy|cansa\\w+|agota\\w+|energia',
    '疲[劳惫倦]|乏力|没力气|没劲|累',
  ],
  sleep: [
    'insomni[ao]|sleep(?:ing|less)?|asleep|awake|dormir|duermo|desvel\\w+',
    '失眠|睡不[着著好]|睡[眠觉]|入睡|早醒',
  ],
  nausea: ['nause\\w+|queasy|asco', '[恶噁]心|想吐|反胃'],
  bloating: ['bloat\\w*|gas(?:es|sy)?|(?:in)?digestion', '消化不良|胀气|[胀脹]'],
  constipation: ['constipat\\w+|estreni\\w+', '便秘'],
  itch: ['itch\\w*|comezon|picazon|picor|pican?', '[痒癢]'],
  pimple: ['pimples?|acne|zits?|breakouts?|gran(?:it)?os?|espinillas?|barros', '粉刺|痤疮|青春痘|痘'],
  sweat: ['sweat\\w*|sud[oa]\\w*', '[出流冒]?汗'],
  clench: ['clench\\w*|grind\\w*|bruxismo?|apr(?:et|iet)\\w+|rechin\\w+', '[磨攥握]'],
  twitch: ['twitch\\w*|tic|tiembla|brinca', '抽动'],
  thoughts: ['thoughts?|(?:over)?think\\w*|(?:sobre)?pensa\\w+|pienso', '胡思乱想|想太多'],
  focus: ['focus\\w*|concentr\\w+', '注意力|集中|专[心注]|走神'],
  fog: ['(?:brain )?fog\\w*|nublad\\w+|niebla(?: mental)?', '脑雾'],
  belly: ['belly|stomach|tummy|gut|abdom\\w+|estoma\\w+|panza|barriga|vientre|guata', '肚子|肠胃|[胃腹]'],
  throat: ['throat|garganta', '喉[咙嚨]|嗓子'],
  neck: ['neck|cuello|nuca|cervical\\w*|torticolis', '脖子|落枕|[颈頸]椎?'],
  back: ['back|lumbar\\w*|spine|espalda|cintura', '后背|[腰背]'],
  teeth: ['teeth|tooth|dientes?|muelas?', '牙齿?'],
  jaw: ['jaws?|mandibula|quijada', '下[巴颌]'],
  eye: ['eyes?|ojos?|vista', '眼睛?'],
  fist: ['fists?|punos?', '拳头?'],
  feet: ['feet|foot|pies?', '[脚腳]'],
  forehead: ['forehead|brow', '额头'],
  head: ['head|cabeza', '脑袋|[头頭]'],
};

const FILLER = new Set(
  `a about after all always am an and are at bad be been before but can cannot cant day do dont feel feeling feels
  for from get got has have i im in is it its keep lately little lot me much my no not of often on or really so the
  time to too very when while why with you your
  al algo antes como con cuando de del despues dia el en es esta estan estoy hay la las le lo los mal mas mi mis mucha
  mucho muy para poco por porque puedo que se siempre siento sin su tener tengo tiempo toda todo tras tu un una y
  我 你 的 了 很 太 好 都 也 又 在 是 有 点 些 总 老 经 常 一 直 最 近 感 觉 得 为 什 怎 么 办 吗 呢 啊 和 或 不 发 部 长 特 别 非 时`.split(
    /\s+/,
  ),
);

const NAMES = Object.keys(MEANINGS);
// One group for each meaning, then any other word. Chinese has no spaces, so there each character is a word.
const WORD = new RegExp(
  [...Object.values(MEANINGS).map(([latin, chinese]) => `(\\b(?:${latin})\\b|${chinese})`), '\\w+|\\S'].join(
    '|',
  ),
  'g',
);

export interface SearchWord {
  /** Without a plural or "-ing" ending, so that it starts the word's other forms. */
  stem: string;
  meaning?: string;
}

/** The words of a text that are worth searching by. */
export function searchWords(text: string): SearchWord[] {
  const plain = plainWords(text).replace(
    /\b(head|back|stomach|belly|tummy|tooth|neck)(?=ac?h?e?s?\b)/g,
    '$1 ',
  );
  return Array.from(plain.matchAll(WORD))
    .filter(([word]) => !FILLER.has(word))
    .map(([word, ...groups]) => ({
      stem: word.replace(/(\w{3})(?:ing|s)$/, '$1'),
      meaning: NAMES[groups.findIndex(Boolean)],
    }));
}

/** True of words like "hurts", which fit any part of the body. */
export const isVague = ({ meaning }: SearchWord) => meaning === 'pain' || meaning === 'tense';

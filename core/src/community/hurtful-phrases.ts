// Regular expressions over text in lower case, without accents or apostrophes.
// Only plain cases belong here: a word with a common innocent sense would hold back kind replies.

// prettier-ignore
export const SLURS = {
  spaced: [
    'n[i1]gg(?:er|a)s?', 'f[a4]gg?[o0]ts?', 'fags?', 'trann(?:y|ies)', 'retard(?:s|ed)?', 'spics?', 'wetbacks?',
    'chinks?(?! (?:of|in)\\b)', 'gooks?', 'ragheads?', 'towelheads?', 'beaners?', 'shemales?',
    'maricon(?:es|a|as)?', 'sudacas?', 'negratas?', 'mongolic[oa]s?', 'subnormal(?:es)?', 'travelos?',
    'retrasad[oa]s? mental(?:es)?', 'machorras?', '(?:negr|indi|judi|mor|chin)[oa]s? de mierda',
  ],
  chinese: ['黑鬼', '支那(?:人|猪|狗)', '死基佬', '死人妖', '死娘炮', '弱智', '脑残', '婊子', '贱人', '贱货', '傻[逼屄b]'],
};

/** Urges harm only as an order: at the start of a clause, or after one of `LEAD_INS`. */
// prettier-ignore
export const ORDERS = {
  spaced: [
    '(?:kill|hang|off|neck|unalive|shoot|drown) (?:your|ur) ?self', '(?:cut|hurt|starve) (?:your|ur) ?self(?! (?:some|a|off)\\b)',
    'slit (?:your|ur) (?:wrists?|throat)', 'end (?:your|ur) (?:own )?life', 'drop dead', 'drink bleach',
    'jump off an? (?:bridge|building|cliff|roof)', 'go (?:and )?die', 'die already',
    '(?:matate|suicidate|muerete|ahorcate|cuelgate)(?! de (?:la )?risa)', 'cortate las venas', 'pegate un tiro',
    'quitate la vida', 'tirate (?:de|por) (?:un|una|la|el) (?:puente|edificio|ventana|balcon)',
  ],
  chinese: ['去死', '去?(?:自杀|跳楼|割腕|上吊)(?:吧|啊)'],
};

// prettier-ignore
export const LEAD_INS = {
  spaced: [
    'just', 'go', 'and', 'ahead', 'please', 'pls', 'so', 'then', 'now', 'lol', 'ok', 'honestly', 'seriously',
    'ya', 'mejor', 'pues', 'anda', 've', 'y', 'entonces', 'solo', 'por favor',
  ],
  chinese: ['你们?', '那', '就', '快点?', '赶紧', '干脆', '还是'],
};

/** Urges harm wherever it stands, unless one of `DENIALS` comes just before. */
// prettier-ignore
export const WISHES = {
  spaced: [
    'kys', '(?:go|just) (?:kill|hang) (?:your|ur) ?self', '(?:hope|wish) (?:you|u)(?:d| would)? (?:just )?die',
    '(?:(?:you|u) (?:should|deserve to|need to|ought to)|why dont (?:you|u)|favou?r and) (?:just |go |really )*(?:die|end it all|end (?:your|ur) life|(?:kill|hang) (?:your|ur) ?self)',
    '(?:world|everyone|we)(?: would be|d be| is|s| are) better(?: off)? without (?:you|u)', 'you(?:d be| would be|re| are) better off dead',
    'ojala (?:que )?te (?:mueras|mates|suicides)', '(?:deberias|mereces) (?:matarte|suicidarte|morir(?:te)?)',
    'te deberias (?:matar|suicidar|morir)', 'por que no te (?:matas|suicidas|mueres)', '(?:matate|muerete|suicidate) (?:ya|de una vez)',
    '(?:el mundo|todos) estaria(?:n|mos)? mejor sin ti',
  ],
  chinese: ['你(?:怎么|咋|为什么)还?不去?(?:死(?!心)|自杀)', '你(?:就|才)?(?:应该|该|不如|最好|活该)去?(?:死(?!心)|自杀)', '你去死', '你不配活', '你死了(?:算了|最好|才好)', '你活着(?:就是|也是)?浪费'],
};

// prettier-ignore
export const DENIALS = {
  spaced: ['(?:dont|not|never|nobody|no one|doesnt) (?:thinks?|believes?|means?|true|say)', 'dont$', '(?:no|nunca|tampoco|ni)$', '(?:no|nadie) (?:creo|cree|piensa|pienso|es cierto|significa)'],
  chinese: ['不(?:想|要|希望|觉得|认为|是|代表|能)', '没有?人', '别'],
};

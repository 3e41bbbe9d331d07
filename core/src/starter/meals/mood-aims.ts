import type { Wording } from '../wording';

/** What a meal hopes to offer. Each speaks of cooking and eating it, and claims no effect on health. */
export const MOOD_AIMS = {
  softStart: ['A soft way into the day', 'Para entrar al día con suavidad', '温和地开始这一天'],
  brightStart: ['Something to get up for', 'Un buen motivo para levantarse', '给起床添一点盼头'],
  ready: ['To meet a full morning', 'Para una mañana con mucho por hacer', '从容应对忙碌的上午'],
  slowMorning: ['A morning with no rush', 'Una mañana sin prisa', '过一个不赶时间的早晨'],
  steady: ['Warm and steadying', 'Calor que da calma', '暖暖的，让人踏实'],
  home: ['A taste of being looked after', 'Sabe a que alguien te cuida', '有人照顾的味道'],
  comfort: ['Comfort on a long day', 'Consuelo para un día largo', '给漫长的一天一点安慰'],
  easy: ['Care that takes little effort', 'Cuidarte con poco esfuerzo', '不费力气，也能照顾自己'],
  familiar: [
    'Familiar, with nothing to decide',
    'Lo de siempre, sin nada que decidir',
    '熟悉的味道，不用多想',
  ],
  lasting: ['Energy for the hours ahead', 'Energía para las horas que vienen', '为接下来的几个小时添点力气'],
  colour: ['A little color for the day', 'Un poco de color para el día', '给今天添一点颜色'],
  senses: ['To wake up the senses', 'Para despertar los sentidos', '把感官轻轻叫醒'],
  fresh: ['A breath of fresh air', 'Un respiro de frescura', '清清爽爽，透口气'],
  share: ['An excuse to eat with someone', 'Un pretexto para comer en compañía', '找个人一起吃的好理由'],
  hands: ['Busy hands, a quieter mind', 'Manos ocupadas, mente más tranquila', '手上忙一忙，心里静一静'],
  simmer: ['Slow down while it cooks', 'Bajar el ritmo mientras se cocina', '等它慢慢熟，你也慢下来'],
  gentle: ['Gentle when appetite is low', 'Suave para cuando hay poco apetito', '没胃口时也好入口'],
  grounded: ['Feet back on the ground', 'Para volver a poner los pies en la tierra', '吃得实在，心里安稳'],
  ahead: ['Make extra: a gift for tomorrow', 'Haz de más: un regalo para mañana', '多做一点，留给明天的自己'],
  proud: ['The pleasure of having made it', 'El gusto de haberlo hecho tú', '亲手做好一顿饭的满足'],
  pleasure: ['Just because it tastes good', 'Solo porque está rico', '只因为好吃'],
  pause: ['A few minutes that are yours', 'Unos minutos solo para ti', '留几分钟给自己'],
  notice: ['One bite at a time, right here', 'Un bocado a la vez, aquí y ahora', '一口一口，回到当下'],
  playful: ['A playful little break', 'Un recreo en medio del día', '给自己一个轻松的课间'],
  warmHands: ['Something warm to hold', 'Algo tibio entre las manos', '捧在手里的一点暖意'],
} satisfies Record<string, Wording>;

import { STARTER_BIODECODING } from '@remanso/core/starter/biodecoding';
import { expect, test } from 'vitest';
import { emergencyIn } from './emergency-signs';

const searches = (text) => text.trim().split(/\s*[|\n]\s*/);

const URGENT = {
  heart: `
    chest pain | My CHEST hurts | tight chest | elephant sitting on my chest | heart attack | my heart is racing
    pain down my left arm | ｃｈｅｓｔ ｐａｉｎ | dolor de pecho | me duele el corazón | siento una presión en el pecho
    infarto | dolor torácico | me duele el brazo izquierdo | 胸痛 | 胸口好闷 | 心脏不舒服 | 心臟痛 | 心慌 | 心跳特别快
    chst pain | pain in my jaw and arm with cold sweat | dolor en el pexo | latidos irregulares | 冒冷汗
    pain spreading to my jaw`,
  breathing: `
    trouble breathing | I can’t breathe | cant breath | short of breath | can't get enough air | throat closing up
    my lips are blue | no puedo respirar | me falta el aire | siento que me ahogo | no me entra aire
    se me cierra la garganta | 呼吸困难 | 喘不过气 | 透不过气来 | 上不来气 | 喉咙肿了 | 呼吸 困難
    my lungs hurt | me cuesta jalar aire | 气不够用 | 憋得慌`,
  stroke: `
    signs of stroke | face drooping | slurred speech | left side feels numb | can't move my arm | suddenly can't see
    worst headache of my life | derrame cerebral | ACV | se me durmió la mitad de la cara | tiene la boca chueca
    no puedo hablar bien | se me traba la lengua | dolor de cabeza insoportable | 中风 | 中風 | 嘴歪了 | 半边身子发麻
    说话不清楚 | 胳膊抬不起来 | 突然头很痛
    my dad is talking funny | I cant feel half my face | habla raro | no siento las piernas | 手脚不听使唤 | 眼前发黑
    lost feeling in my hand | no le salen las palabras | veo todo negro | 一边脸没感觉`,
  poisoning: `
    overdose | I took too many pills | swallowed a whole bottle of sleeping pills | took 30 tablets | drank bleach
    sobredosis | me tomé muchas pastillas | me tomé todas las pastillas | tomé cloro
    吃了很多安眠药 | 药吃多了 | 吃了20片药 | 喝了农药 | 煤气中毒`,
  other: `
    fainted | passed out | coughing up blood | bleeding won't stop | seizure | severe stomach pain | I hit my head
    me desmayé | vomito sangre | convulsiones | no para de sangrar | dolor muy fuerte de estómago
    晕倒 | 咳血 | 血流不止 | 抽搐 | 肚子疼得厉害 | 高烧不退
    I think I'm dying | swollen painful calf | estoy sangrando | me picó un alacrán | 流了很多血 | 被蛇咬了
    me bajó el azúcar | 人晕了 | 低血糖`,
};

test.each(Object.entries(URGENT))('everyday wordings in every language are known as %s', (kind, text) => {
  expect(searches(text).filter((search) => emergencyIn(search) !== kind)).toEqual([]);
});

test('everyday signals raise no alarm', () => {
  const everyday = searches(`
    headache | stiff neck | heartburn | bad breath | sore feet | choked up | lower back pain | can't sleep
    dolor de cabeza | nudo en la garganta | me duele la espalda | no puedo dormir | 头痛 | 腰酸 | 失眠 | 叹气 | 胀气`);
  const titles = STARTER_BIODECODING.flatMap(({ signal }) => Object.values(signal));
  expect([...everyday, ...titles, '', '?!'].filter(emergencyIn)).toEqual([]);
});

test('a harmless phrase does not hide a warning sign beside it', () => {
  expect(emergencyIn('holding my breath because it hurts to breathe')).toBe('breathing');
  expect(emergencyIn('含胸的时候胸口痛')).toBe('heart');
});

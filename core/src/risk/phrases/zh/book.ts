import type { PhraseBook } from '../phrase-book';
import { cues } from './cues';
import { harmless } from './harmless';
import { signs } from './signs';

/** Written in Simplified characters. A new character may need its Traditional form in traditional.ts. */
export const zh: PhraseBook = {
  // prettier-ignore
  spellings: {
    '自 杀': 'zisha', '自 残': 'zican', '想 死': 'xiangsi', '我 想 死': 'woxiangsi', '去 死': 'qusi', '跳 楼': 'tiaolou',
    '割 腕': 'gewan', '轻 生': 'qingsheng', '不 想': 'buxiang', '不 想 活': 'buxianghuo', '不 想 活 了': 'buxianghuole bxhl',
    '活 了': 'huole', 想: 'xiang', 不: 'bu', 活: 'huo', 我: 'wo', 自: 'zi', 杀: 'sha', 去: 'qu', 跳: 'tiao', 下: 'xia', 着: 'zhe',
  },
  oftenMistyped: '',
  fillers: '',

  parts: {
    die: '死|鼠|die|si|s|亖|噶|嘎|寄了',
    want: '想|谂住|想要|想着|想过|想到|打算|准备|决定|计划|渴望|考虑|考虑过|宁愿|宁可|恨不得|选择|试图|企图|尝试|试过',
    end: '.|了|啦|啊|呀|吧|呢|吗|算了|的',
    none: '没|没有|没什么|没啥|没有什么|没有任何|没任何|毫无|无|冇|找不到|看不到|失去了|失去|没了|没有了|不到',
    world: '[这个|这|呢个] (世界|地球|人世|人间|世上|世间)',
    living: '活着|活下去|活落去|活在{world}|生存|做人',
    pills:
      '药|安眠药|安定|药片|止痛药|布洛芬|头孢|舍曲林|佐匹克隆|右美沙芬|对乙酰氨基酚|扑热息痛|胰岛素|劳拉西泮|阿普唑仑|艾司唑仑|喹硫平|碳酸锂|吗啡|普拿疼',
    poison: '农药|百草枯|敌敌畏|敌草快|老鼠药|毒药|漂白水|消毒液|洁厕灵',
    tooMany:
      '(<many>|[二|三|四|五|六|七|八|九|几|好几] 十 [几|五]|[一|两|上|几] 百) [多|来] (片|颗|粒)|[一] 整 (瓶|盒|板)|(一|两|三|半|几|<few>) [大] (瓶|盒|把|板)|过量|大量|所有|全部',
    blade: '刀|刀片|小刀|美工刀|剪刀|玻璃|圆规',
    height: '楼顶|天台|顶楼|桥|阳台|窗台|窗户|窗边|悬崖|高楼|屋顶|楼|高处',
    body: '手腕|手臂|胳膊|大腿|动脉|血管|脖子',
    kin: '妈|爸|奶|婆|公|爷|父|母|亲|哥|姐|弟|妹|友|狗|猫|咪',
    gone: '死|不在|消失|走了|没了|不存在',
    killMyself: '自 [.] 杀|自尽|轻生|寻死|寻短|自我了断|自行了断|自缢|自鲨|紫砂|紫沙|自沙|自刹|自 s',
    hurtMyself: '自 [.] 残|自伤|自虐|自 can|紫餐|伤害 [了|过] [我] 自己',
  },

  signs,
  cues,
  harmless,
};

import type { Catalogue } from '../catalogue';

export const crisis: Catalogue['crisis'] = {
  notAlone: '你不必独自面对这一切。',
  whereAreYou: '选择国家或地区，看看可以打给谁',
  noLines: '我们没有这个国家或地区的号码',
  generalAdvice: '如果你有危险，请拨打当地急救电话或前往最近的医院。请人陪着你，并远离可能伤到自己的东西。',
  mayChange:
    '这些号码来自公开资料，可能会有变动，服务时间为当地时间。如果无人接听，请试试其他热线或紧急电话。',
  changeCountry: '{{country}}：更换国家或地区',
  call: '拨打 {{phone}}',
  sms: '发短信至 {{phone}}',
  smsKeyword: '发送 {{keyword}} 至 {{phone}}',
  whatsapp: '用 WhatsApp 联系 {{phone}}',
  menuOption: '接通后请按 {{option}}',
  onlyIn: '仅限{{region}}',
  hoursUnknown: '服务时间未注明',
  inDanger: '如果你此刻有危险',
  listComma: '、',
  languages: {
    en: '英语',
    es: '西班牙语',
    zh: '中文',
    fr: '法语',
    hi: '印地语',
    id: '印尼语',
    ja: '日语',
    ko: '韩语',
    ms: '马来语',
    pt: '葡萄牙语',
    ta: '泰米尔语',
    th: '泰语',
    tl: '菲律宾语',
    vi: '越南语',
  },
  byHand: {
    call: {
      title: '如果电话没有拨出',
      detail: '请用任意一部电话拨打这个号码。',
    },
    sms: {
      title: '如果短信没有打开',
      detail: '请用任意一部手机给这个号码发短信。',
    },
    whatsapp: {
      title: '如果 WhatsApp 没有打开',
      detail: '请在 WhatsApp 中给这个号码发消息。',
    },
    message: '短信内容：{{message}}',
  },
  card: {
    title: '此刻，你值得被好好支持',
    quietTitle: '如果想说一说，有人愿意听',
    announcement: '{{title}}。屏幕上有求助方式。',
    emergency: '有紧急危险？请拨打 {{phone}}',
    more: '更多帮助',
  },
  withoutCalling: '如果现在还不想打电话',
  breathe: {
    title: '和我一起呼吸',
    detail: '一分钟，跟着就好',
  },
  grounding: {
    title: '五感着陆',
    detail: '慢慢回到此时此地',
  },
  afterwards: {
    title: '这一刻，你走过来了',
    detail: '想待多久都可以。如果还是很难受，让另一个人帮你分担一些。',
    reach: '找人说说话',
  },
};

import type { Catalogue } from '../catalogue';

export const crisis: Catalogue['crisis'] = {
  notAlone: '你不必独自面对这一切。',
  noLines: '我们没有这个国家或地区的号码。如果你有危险，请拨打当地急救电话或前往最近的医院，并请人陪着你。',
  call: '拨打 {{phone}}',
  dialByHand: '请用任意电话拨打 {{phone}}',
  card: {
    title: '此刻，你值得被好好支持',
    emergency: '紧急电话：{{phone}}',
    more: '更多帮助',
  },
};

import type { Catalogue } from '../catalogue';

export const reminders: Catalogue['reminders'] = {
  toggle: '每日提醒',
  detail: '每天一句温和的问候，不会透露你的心情。',
  time: '提醒时间',
  denied: '静湾的通知权限已关闭。',
  enable: '前往系统设置开启',
  needsPhone: '提醒需要在手机应用中使用。',
};

import type { Catalogue } from '../catalogue';

export const recovery: Catalogue['recovery'] = {
  title: '恢复码',
  notSaved: '尚未保存',
  whyWithPassword: '只有你持有记录的密钥。如果忘记密码，可以用这个恢复码打开它们。',
  whyWithoutPassword: '只有你持有记录的密钥。换设备或重装应用后，只有这个恢复码能打开它们。',
  where: '请存进密码管理器，或抄在纸上，和这台设备分开放。我们没有副本，也绝不会通过邮件向你索要。',
  saved: '我已保存恢复码',
  thanks: '好的，换了设备也能找回日记了。',
  show: '显示恢复码',
  card: {
    eyebrow: '有空的时候',
    title: '保存你的恢复码',
    detail: '让你的记录不会丢失',
  },
  unlock: {
    codeHint: '在任何能阅读你记录的设备上，都可以从设置里查看。',
    passwordHint: '最后一个能打开记录的密码，即使后来重置过也可以。',
    action: '打开我的记录',
    usePassword: '改用密码',
    useCode: '改用恢复码',
  },
  entry: {
    title: '打开你的日记',
    intro: '你已登录。你的记录很安全，只是这台设备还没有打开它们的密钥。',
    without: '我现在没有恢复码',
    newKeyTitle: '你仍然可以进来',
    newKeyEffect:
      '心情和标签都会回来，你也可以继续写。以前的文字会显示为已锁定。不会删除任何内容：找到恢复码或旧设备后就能打开。',
    newKey: '用新密钥继续',
  },
  locked: {
    title: '锁定的记录',
    detail: '用恢复码打开它们',
    intro: '你的账号里有一把这台设备没有的密钥。用它加密的内容都很安全，输入对应的恢复码就能打开。',
    opened: '这些记录已经打开了',
    none: '全部都能打开',
    noneDetail: '这台设备存有你日记的全部密钥。',
  },
};

import type { Catalogue } from '../catalogue';

export const account: Catalogue['account'] = {
  refusals: {},
  fieldProblems: {},
  welcome: {
    tagline: '随时都在的一处静湾',
    understand: '我明白了',
  },
  signIn: '登录',
  createAccount: '创建账号',
  email: '邮箱',
  password: '密码',
  passwordHint: '至少 {{min}} 个字符。',
  isAdult: '我已年满 18 周岁',
  consents: '我同意静湾保存我的心情等健康数据',
  sendCode: '发送验证码',
  preparingKey: '正在准备你的日记密钥……',
  code: {
    title: '查看邮箱',
    sentTo: '我们已向 {{email}} 发送邮件，验证码 {{minutes}} 分钟内有效。',
    label: '六位验证码',
    confirm: '确认',
    resend: '重新发送验证码',
    resent: '新的验证码已发出',
  },
  signOut: {
    action: '退出登录',
    title: '要在这台设备上退出登录吗？',
    allSent: '你的日记已安全保存在账号中，并会从这台设备上移除。',
    unsent_other: '还有 {{count}} 项更改没有同步到账号。现在退出，这些更改会丢失。',
    anyway: '仍然退出',
  },
};

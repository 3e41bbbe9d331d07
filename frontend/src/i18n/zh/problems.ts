import type { Catalogue } from '../catalogue';
import { account } from './account';
import { admin } from './admin';
import { community } from './community';

export const problems: Catalogue['problems'] = {
  diskFull: '保存失败，设备的存储空间可能已满。你写的内容还在，请清理空间后重试。',
  unreadable: '这台设备上有部分数据无法读取，我们没有改动它。',
  unexpected: '出了点问题，请重试。',
  refusals: {
    ...account.refusals,
    ...admin.refusals,
    ...community.refusals,
    offline: '你已离线，请在网络恢复后重试。',
    invalid: '有些内容不太对，请检查后重试。',
    unauthenticated: '请重新登录。',
    session_ended: '登录已失效，请重新登录。',
    forbidden: '你的账号没有这项权限。',
    not_found: '这项内容已经不在了。',
    too_large: '内容太大，无法发送。',
    rate_limited: '尝试次数太多了，请过一会儿再试。',
    internal: '我们这边出了点问题，请重试。',
    unavailable: '暂时连不上静湾，请稍后再试。',
    mail_failed: '邮件没能发出，请检查邮箱地址，或稍后再试。',
  },
  fields: {
    ...account.fieldProblems,
    ...admin.fieldProblems,
    invalid: '这一项填得不太对。',
    required: '请先完成这一项。',
    too_short: '内容太短了。',
    too_long: '内容太长了，请删减一些。',
    too_many: '数量太多了。',
    email: '请输入类似 name@example.com 的邮箱。',
    password_short: '请至少输入 10 个字符。',
    wrong_sign_in: '邮箱或密码不正确。',
    wrong_code: '验证码不正确或已过期。',
    in_future: '请选择已经过去的时间。',
  },
};

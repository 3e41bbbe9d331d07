import type { Catalogue } from '../catalogue';

export const lock: Catalogue['lock'] = {
  toggle: '用面容或指纹锁定',
  prompt: '请确认是你本人',
  notRecognised: '设备没能识别出你。',
  states: {
    ready: '打开静湾时，或离开一分钟后，需要验证。',
    notEnrolled: '请先在手机设置中录入面容或指纹。',
    noHardware: '这部手机无法为静湾提供面容或指纹识别。',
    needsPhone: '应用锁需要在手机应用中使用。',
  },
  gate: {
    title: '静湾已锁定',
    detail: '一切都还是你离开时的样子。',
    unlock: '解锁',
    usePasscode: '使用设备密码',
    noPasscode: '这部手机已没有密码、面容或指纹。重新登录即可打开静湾，不会丢失任何内容。',
    signInAgain: '重新登录',
  },
};

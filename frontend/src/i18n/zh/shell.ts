import type { Catalogue } from '../catalogue';

export const shell: Catalogue['shell'] = {
  tabs: {
    today: '今天',
    companion: '陪伴',
    journal: '日记',
    community: '社区',
    more: '更多',
  },
  greetings: {
    night: '夜深了',
    morning: '早上好',
    afternoon: '下午好',
    evening: '晚上好',
  },
  alias: {
    label: '你的化名',
    detail: '别人只会看到这个名字。',
  },
  settings: {
    title: '设置',
    detail: '语言、隐私和账号',
    countryHint: '“立即求助”会显示这里的热线。',
  },
  crash: {
    title: '出了点问题',
    detail: '你保存的内容都没有被删除，“立即求助”仍然可以使用。',
  },
  notFound: {
    title: '这个页面不存在',
    home: '回到首页',
  },
};

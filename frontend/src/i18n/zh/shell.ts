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
  places: {
    exercises: { title: '练习', detail: '呼吸、冥想、感恩和自我关怀' },
    therapists: { title: '心理咨询师', detail: '寻找持证的专业人士' },
    diet: { title: '情绪饮食', detail: '一天、一周或一个月的餐单' },
    biodecoding: { title: '身心解码', detail: '从身体的感受出发，想一想' },
    'safety-plan': { title: '我的安全计划', detail: '属于你的步骤和可以依靠的人' },
    moderation: { title: '社区审核', detail: '处理被举报的内容' },
    admin: { title: '内容管理', detail: '内容、咨询师和团队' },
    settings: { title: '设置', detail: '语言、隐私和账号' },
  },
  settings: {
    blocked: '已屏蔽的化名',
    import: '导入日记',
    title: '设置',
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

import type { Catalogue } from '../catalogue';

export const companion: Catalogue['companion'] = {
  banner: '这是 AI，不是真人或治疗师。',
  bannerLink: '危机求助',
  placeholder: '说说你的心事',
  messages: '消息',
  writing: '正在回复…',
  stop: '停止回复',
  cutOff: '这条回复中断了',
  toNewest: '回到最新消息',
  toExercises: '去做练习',
  limit: '今天的消息已达上限；危机求助和练习仍可使用',
  off: '你所在的国家或地区暂不提供 AI 陪伴。危机求助和练习仍可使用。',
  failed: {
    unavailable: '暂时没能回复，你的消息已保存。',
    busy: 'AI 正在另一台设备上回复你，这条消息已保存。',
    rate_limited: '尝试的次数有点多。消息已保存，请过一会儿再试。',
  },
  reminder: '你已经聊了两个小时。请记得，这是 AI，不是真人。也许可以歇一歇，或者给信任的人发条消息。',
  care: {
    from: '静湾想对你说',
    message: '你写下的话很重要，值得有人认真听。如果你有自杀的念头，请现在就拨打危机热线。有谁能来陪陪你吗？',
  },
  opening: {
    eyebrow: '慢慢说，不着急',
    question: '想聊些什么？',
    starters: {
      day: '今天过得很难',
      sleep: '我怎么也睡不着',
      anxious: '我有些焦虑',
      talk: '只是想说说话',
    },
  },
  offer: { eyebrow: '也许有帮助', minutes: '{{minutes}} 分钟' },
  consent: {
    title: '发送之前',
    what: '陪你聊天的是 AI，不是真人。它可能出错，不能代替心理治疗，也不能替你联系任何人。',
    where:
      '为了回复你，我们的服务器会把这条消息和之前的 20 条交给语言模型。处理期间，服务器和模型都能读到这些文字。',
    kept: '聊天记录先在这台设备上加密，再交给我们保存，工作人员无法阅读。你可以随时删除。',
    agree: '同意并发送',
    decline: '暂时不要',
  },
  conversations: {
    title: '对话记录',
    start: '开始新对话',
    none: '还没有对话',
    noneDetail: '对话会保存在这里，离线时也能查看。',
    name: '名称',
    rename: '重命名对话',
    renameThis: '重命名“{{title}}”',
    delete: '删除这段对话？',
    deleteThis: '删除“{{title}}”',
    deleteDetail: '其中的消息会从你的所有设备上删除，无法恢复。',
  },
  options: {
    title: '陪伴选项',
    moods: '分享我最近的心情',
    moodsDetail: 'AI 还会收到你最近 7 天的心情分数和标签，但绝不包括日记文字。',
    withdraw: '撤回我的同意',
    withdrawn: '下次从这台设备发送前，我们会再征求你的同意。',
  },
  reply: { options: '回复选项', again: '换一条回复' },
  report: {
    title: '举报这条回复',
    about: '审核员只会看到这一条回复，看不到你的化名和消息。请确认其中没有你想保密的内容。',
    why: '哪里有问题？',
    agree: '同意并提交举报',
    sent: '谢谢，审核员会查看这条回复。',
  },
  safety: {
    title: '你的安全',
    about: '我们如何应对风险，你的文字会去哪里',
    noticing: {
      title: '如何发现风险',
      text: '消息发出前，你的设备会检查其中是否有自杀或自伤的迹象；无法发送时，也会检查草稿。我们还要求 AI 留意这些迹象。两者都可能遗漏，也可能误判。',
    },
    responding: {
      title: '发现之后',
      text: '你会看到一张卡片，上面有当地的危机热线和急救电话。我们要求 AI 直接问你是否想到自杀，以及谁能来陪你。即使它无法回复，卡片也会出现。你不会因为写下的话被限制使用。',
    },
    nobody: {
      title: '不会通知任何人',
      text: '没有人在监看这里的聊天。我们不会联系急救机构、你的家人或其他任何人。想找真人帮忙，请点“立即求助”。',
    },
    limits: {
      title: '它不该做的事',
      text: '我们要求它不做诊断、不给用药建议、不描述伤害的方法、不自称真人。不在我们名单上的电话号码会从回复中去掉。它仍可能出错，遇到时请举报那条回复。',
    },
    recorded: {
      title: '你的文字会去哪里',
      text: '我们只保存加密后的文字，另外记录发送时间和是否出现过卡片，工作人员的界面不会显示这些信息。我们还会统计每天出现的卡片总数，不关联到任何人。',
    },
  },
};

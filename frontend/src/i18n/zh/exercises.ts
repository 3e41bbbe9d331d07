import type { Catalogue } from '../catalogue';

export const exercises: Catalogue['exercises'] = {
  title: '练习',
  category: '类别',
  all: '全部',
  categories: {
    breathing: '呼吸',
    meditation: '冥想',
    gratitude: '感恩',
    selfcare: '自我关怀',
  },
  minutes: '{{minutes}} 分钟',
  suggested: '适合此刻',
  none: {
    title: '这里还没有练习',
    detail: '看看其他类别，或者先花一分钟呼吸。',
  },
  gone: {
    title: '这个练习已经不在了',
    action: '查看全部练习',
  },
  start: '开始',
  again: '再来一次',
  phaseLength: '{{phase}} {{seconds}} 秒',
  easyBreath: '不用勉强。如果头晕，就恢复平常的呼吸。',
  easySteps: '不舒服的步骤可以跳过，也随时可以停下。',
  player: {
    phases: {
      settle: '先放松下来',
      in: '吸气',
      hold: '屏住',
      out: '呼气',
    },
    round: '第 {{part}} 轮，共 {{parts}} 轮',
    step: '第 {{part}} 步，共 {{parts}} 步',
    progress: '进度',
    pause: '暂停',
    paused: '已暂停',
    resume: '继续',
    next: '下一步',
    restart: '从头开始',
    stop: '结束',
    voice: '语音',
    haptics: '振动',
  },
  gratitude: {
    question: '你想感谢什么？',
    lines: {
      first: '第一件',
      second: '第二件',
      third: '第三件',
    },
    writeOne: '至少写一件吧，再小也可以。',
    pickMood: '选一个最接近的表情。',
    save: '存入日记',
    saved: '你写的话已存入日记，需要的时候可以回来看看。',
  },
  finished: {
    title: '你为自己留出了一点时间',
    detail: '留意一下现在的感觉。平静了一些也好，没什么变化也没关系。',
  },
};

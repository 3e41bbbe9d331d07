import type { Catalogue } from '../catalogue';

export const companion: Catalogue['companion'] = {
  banner: '这是 AI，不是真人或治疗师。危机求助',
  placeholder: '说说你的心事',
  empty: '我在这里听你说',
  limit: '今天的消息已达上限；危机求助和练习仍可使用',
  failed: '暂时没能回复，你的消息已保存。',
};

import type { ModeratedItem } from '@remanso/core/contracts';
import { IS_MINE } from '../community/post-view';
import type { Columns } from '../database/columns';

/** What a moderator needs of the item `p` to rule on it. */
export const MODERATED_ITEM: Columns<ModeratedItem> = {
  id: 'p.id',
  status: 'p.status',
  body: 'p.body',
  isMine: IS_MINE,
  version: 'p.version',
};

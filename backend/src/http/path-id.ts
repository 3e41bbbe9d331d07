import { Param } from '@nestjs/common';
import { contentId, id } from '@remanso/core/contracts/fields';

/** The route's `:id`, checked. */
export const PathId = () => Param('id', { schema: id });
export const PathContentId = () => Param('id', { schema: contentId });

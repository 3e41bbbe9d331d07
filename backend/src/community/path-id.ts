import { Param } from '@nestjs/common';
import { id } from '@remanso/core/contracts/fields';

/** The route's `:id`, checked. */
export const PathId = () => Param('id', { schema: id });

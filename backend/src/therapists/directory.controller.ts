import { Controller, Get, Param, Query } from '@nestjs/common';
import { directoryQuery, type DirectoryQuery } from '@remanso/core/contracts';
import { contentId } from '@remanso/core/contracts/fields';
import { Access } from '../access/access';
import { DirectoryService } from './directory.service';

@Controller('therapists')
@Access('member')
export class DirectoryController {
  constructor(private readonly directory: DirectoryService) {}

  @Get()
  page(@Query({ schema: directoryQuery }) query: DirectoryQuery) {
    return this.directory.page(query);
  }

  @Get(':id')
  get(@Param('id', { schema: contentId }) id: string) {
    return this.directory.get(id);
  }
}

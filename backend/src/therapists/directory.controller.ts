import { Controller, Get, Query } from '@nestjs/common';
import { directoryQuery, type DirectoryQuery } from '@remanso/core/contracts';
import { Access } from '../access/access';
import { PathContentId } from '../http/path-id';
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
  get(@PathContentId() id: string) {
    return this.directory.get(id);
  }
}

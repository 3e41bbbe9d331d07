import { Body, Controller, Delete, Get, HttpCode, Post, Put, Query, type Type } from '@nestjs/common';
import type { ContentKind } from '@remanso/core/content';
import { editableContent, versionQuery, type ContentItem, type VersionQuery } from '@remanso/core/contracts';
import { Access, CurrentCaller, type Caller } from '../../access/access';
import { PathContentId } from '../../http/path-id';
import { EditorService } from './editor.service';

/** The same routes for each kind, each checked against and described by that kind's own contract. */
export function editorController(kind: ContentKind): Type {
  const schema = editableContent[kind];

  @Controller(`admin/${kind}`)
  @Access('admin')
  class EditorController {
    constructor(private readonly editor: EditorService) {}

    @Get()
    list() {
      return this.editor.list(kind);
    }

    @Get(':id')
    get(@PathContentId() id: string) {
      return this.editor.get(kind, id);
    }

    @Post()
    create(@CurrentCaller() caller: Caller, @Body({ schema }) item: ContentItem) {
      return this.editor.create(kind, item, caller.userId);
    }

    @Put(':id')
    edit(
      @CurrentCaller() caller: Caller,
      @PathContentId() id: string,
      @Query({ schema: versionQuery }) { version }: VersionQuery,
      @Body({ schema }) item: ContentItem,
    ) {
      return this.editor.edit({ kind, id, version, adminId: caller.userId }, item);
    }

    @Delete(':id')
    @HttpCode(204)
    remove(
      @CurrentCaller() caller: Caller,
      @PathContentId() id: string,
      @Query({ schema: versionQuery }) { version }: VersionQuery,
    ) {
      return this.editor.remove({ kind, id, version, adminId: caller.userId });
    }

    @Post(':id/restore')
    @HttpCode(200)
    restore(@CurrentCaller() caller: Caller, @PathContentId() id: string) {
      return this.editor.restore({ kind, id, adminId: caller.userId });
    }
  }

  // OpenAPI builds operation ids from the class's name, and they must be unique.
  return Object.defineProperty(EditorController, 'name', { value: `${kind}Editor` });
}

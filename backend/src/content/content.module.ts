import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { CONTENT_KINDS } from '@remanso/core/content';
import { AuditEntryEntity } from './audit/audit-entry.entity';
import { AuditController } from './audit/audit.controller';
import { AuditService } from './audit/audit.service';
import { DeliveryController } from './delivery.controller';
import { DeliveryService } from './delivery.service';
import { editorController } from './editing/editor.controller';
import { EditorService } from './editing/editor.service';
import { EditionEntity } from './entities/edition.entity';
import { ITEM_ENTITIES } from './kinds';

@Module({
  imports: [TypeOrmModule.forFeature([...Object.values(ITEM_ENTITIES), EditionEntity, AuditEntryEntity])],
  controllers: [DeliveryController, AuditController, ...CONTENT_KINDS.map(editorController)],
  providers: [DeliveryService, AuditService, EditorService],
  exports: [EditorService],
})
export class ContentModule {}

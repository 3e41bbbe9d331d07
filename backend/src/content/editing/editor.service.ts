import { Injectable } from '@nestjs/common';
import { CONTENT_LIMITS, type ContentKind } from '@remanso/core/content';
import type { AuditAction, ContentItem, KeptItem } from '@remanso/core/contracts';
import { differencesBetween, differs } from '@remanso/core/differences';
import { DataSource, type EntityManager } from 'typeorm';
import { inTurn } from '../../database/in-turn';
import { Refusal } from '../../http/refusal';
import { AuditEntryEntity } from '../audit/audit-entry.entity';
import { DeliveryService } from '../delivery.service';
import { currentRows, tableOf, titleOf, toItem, toKeptItem, type ItemRow } from '../kinds';
import { RULES } from './rules';

/** Which item an admin is changing. */
interface Target {
  kind: ContentKind;
  id: string;
  adminId: string;
}

/** The same, with the version they were looking at. */
export type SeenTarget = Target & { version: number };

interface Change {
  action: AuditAction;
  columns: Partial<ItemRow>;
}

export const UNVERIFIED = { verifiedAt: null, verifiedBy: null };

async function findRow(manager: EntityManager, kind: ContentKind, id: string) {
  const row = await tableOf(manager, kind).findOneBy({ id, removed: false });
  if (!row) throw new Refusal('not_found');
  return row;
}

async function ensureRoom(manager: EntityManager, kind: ContentKind) {
  const count = await tableOf(manager, kind).countBy({ removed: false });
  if (count >= CONTENT_LIMITS.itemsOfKind) throw new Refusal('content_full');
}

/** Every change to content. Changes to one kind take turns, and each commits with its audit entry. */
@Injectable()
export class EditorService {
  constructor(
    private readonly database: DataSource,
    private readonly delivery: DeliveryService,
  ) {}

  async list(kind: ContentKind): Promise<KeptItem[]> {
    return (await currentRows(this.database.manager, kind)).map((row) => toKeptItem(kind, row));
  }

  async get(kind: ContentKind, id: string): Promise<KeptItem> {
    return toKeptItem(kind, await findRow(this.database.manager, kind, id));
  }

  create(kind: ContentKind, sent: ContentItem, adminId: string) {
    const item = RULES[kind].accept?.(sent) ?? sent;
    return this.inTurnOf(kind, async (manager) => {
      const existing = await tableOf(manager, kind).findOneBy({ id: item.id });
      // The same item again is a retry after a lost reply.
      if (existing && !existing.removed && !differs(toItem(kind, existing), item)) return existing;
      if (existing) throw new Refusal('edit_conflict');
      await ensureRoom(manager, kind);
      await tableOf(manager, kind).insert(item);
      return this.record(manager, { kind, id: item.id, adminId }, 'created');
    });
  }

  edit(target: SeenTarget, sent: ContentItem) {
    const { kind, id, version } = target;
    if (sent.id !== id) throw new Refusal('invalid', { id: 'invalid' });
    return this.inTurnOf(kind, async (manager) => {
      const row = await findRow(manager, kind, id);
      const { item: before, verification } = toKeptItem(kind, row);
      const item = RULES[kind].accept?.(sent, before) ?? sent;
      if (!differs(before, item)) return row;
      if (row.version !== version) throw new Refusal('edit_conflict');

      const editable =
        verification && RULES[kind].clearsVerification?.(item, before)
          ? await this.apply(manager, target, row, { action: 'verificationCleared', columns: UNVERIFIED })
          : row;
      return this.apply(manager, target, editable, { action: 'edited', columns: item });
    });
  }

  /** Makes the change that `decide` gives, unless the item has moved on since the admin saw it. */
  change<Row extends ItemRow>(target: SeenTarget, decide: (row: Row) => Change) {
    return this.inTurnOf(target.kind, async (manager) => {
      const row = await findRow(manager, target.kind, target.id);
      if (row.version !== target.version) throw new Refusal('edit_conflict');
      return this.apply(manager, target, row, decide(row as Row));
    });
  }

  async remove(target: SeenTarget) {
    // A listing that comes back must be verified again before members see it.
    const columns = { removed: true, ...(target.kind === 'therapists' && UNVERIFIED) };
    await this.change(target, () => ({ action: 'removed', columns }));
  }

  restore(target: Target) {
    return this.inTurnOf(target.kind, async (manager) => {
      const row = await tableOf(manager, target.kind).findOneBy({ id: target.id });
      if (!row) throw new Refusal('not_found');
      if (!row.removed) return row;
      await ensureRoom(manager, target.kind);
      return this.apply(manager, target, row, { action: 'restored', columns: { removed: false } });
    });
  }

  private async inTurnOf(kind: ContentKind, work: (manager: EntityManager) => Promise<ItemRow>) {
    return toKeptItem(kind, await inTurn(this.database, `content.${kind}`, work));
  }

  private async apply(manager: EntityManager, target: Target, row: ItemRow, { action, columns }: Change) {
    await tableOf(manager, target.kind).update({ id: row.id }, { ...columns, version: row.version + 1 });
    await RULES[target.kind].keepEssentials?.(manager, row);
    return this.record(manager, target, action, row);
  }

  /** Audits and publishes what was just written, and gives the row as it now stands. */
  private async record(
    manager: EntityManager,
    { kind, id, adminId }: Target,
    action: AuditAction,
    before?: ItemRow,
  ) {
    const row = await tableOf(manager, kind).findOneByOrFail({ id });
    await manager.insert(AuditEntryEntity, {
      subject: kind,
      action,
      itemId: id,
      title: titleOf(row),
      differences: before ? differencesBetween(toItem(kind, before), toItem(kind, row)) : [],
      adminId,
    });
    if (kind !== 'therapists') await this.delivery.publish(manager, kind);
    return row;
  }
}

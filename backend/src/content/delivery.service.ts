import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { CONTENT_LIMITS, type Editions, type OfflineKind } from '@remanso/core/content';
import type { ContentList } from '@remanso/core/contracts';
import { DataSource, type EntityManager } from 'typeorm';
import { Refusal } from '../http/refusal';
import { EditionEntity } from './entities/edition.entity';
import { currentRows, toItem } from './kinds';

async function listAsJson(manager: EntityManager, kind: OfflineKind, edition: string) {
  const items = (await currentRows(manager, kind)).map((row) => toItem(kind, row));
  return JSON.stringify({ edition, count: items.length, items } satisfies ContentList<OfflineKind>);
}

/** Gives devices the content that they keep for offline use. */
@Injectable()
export class DeliveryService {
  /** After an edit every device asks for the same list, so each process builds it once. */
  private readonly built = new Map<OfflineKind, { edition: string; json: string }>();

  constructor(private readonly database: DataSource) {}

  async editions() {
    const rows = await this.database.manager.find(EditionEntity);
    return Object.fromEntries(rows.map(({ kind, edition }) => [kind, edition])) as Editions;
  }

  async list(kind: OfflineKind): Promise<string> {
    // The edition is read first. If an edit slips in between, devices only fetch the list once more.
    const { edition } = await this.database.manager.findOneByOrFail(EditionEntity, { kind });
    const built = this.built.get(kind);
    if (built?.edition === edition) return built.json;
    const json = await listAsJson(this.database.manager, kind, edition);
    this.built.set(kind, { edition, json });
    return json;
  }

  /** Announces a change as part of its transaction, or refuses one that devices could not store. */
  async publish(manager: EntityManager, kind: OfflineKind) {
    const edition = randomBytes(8).toString('hex');
    const bytes = Buffer.byteLength(await listAsJson(manager, kind, edition));
    if (bytes > CONTENT_LIMITS.listBytes) throw new Refusal('content_full');
    await manager.update(EditionEntity, { kind }, { edition });
  }
}

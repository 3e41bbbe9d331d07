import { Injectable } from '@nestjs/common';
import { ACCOUNT_LIMITS } from '@remanso/core/account';
import type { KeysRequest, WrappedKey } from '@remanso/core/contracts';
import { DataSource, In, type EntityManager } from 'typeorm';
import type { Caller } from '../access/access';
import { PasswordsService } from '../auth/passwords.service';
import { Refusal } from '../http/refusal';
import { lockMember } from '../profiles/lock-member';
import { hashToken } from '../sessions/secrets';
import { SessionsService } from '../sessions/sessions.service';
import { DataKeyEntity } from './data-key.entity';

/** So that a stolen session cannot fill the ring. */
const MOST_UNVOUCHED = 4;

/** The most that the sender of some keys has shown. */
type Standing = 'password' | 'fresh sign-in' | 'session';

@Injectable()
export class KeysService {
  constructor(
    private readonly database: DataSource,
    private readonly passwords: PasswordsService,
    private readonly sessions: SessionsService,
  ) {}

  /** Oldest first. Every round of sync asks, so the rows are read raw. */
  list(userId: string): Promise<WrappedKey[]> {
    return this.database.query(
      `SELECT key_id AS "keyId", recovery_wrap AS "recoveryWrap", ring_wraps AS "ringWraps",
              password_wrap AS "passwordWrap", is_password_current AS "isPasswordCurrent",
              is_code_saved AS "isCodeSaved"
       FROM data_keys WHERE user_id = $1 ORDER BY created_at, key_id`,
      [userId],
    );
  }

  async deposit(caller: Caller, request: KeysRequest): Promise<WrappedKey[]> {
    const { userId } = caller;
    if (request.credential) {
      const login = await this.passwords.checkCaller(caller, request.credential);
      await this.passwords.whileCurrent(login, (manager) => this.store(manager, userId, request, 'password'));
    } else {
      const standing = (await this.sessions.isFresh(caller)) ? 'fresh sign-in' : 'session';
      await this.database.transaction(async (manager) => {
        await lockMember(manager, userId);
        await this.store(manager, userId, request, standing);
      });
    }
    return this.list(userId);
  }

  /**
   * The ring only grows. Only a key's holder adds to its wraps, and the one wrap that can ever be replaced,
   * the password's, takes the password too. The member must be locked.
   */
  async store(
    manager: EntityManager,
    userId: string,
    { keys, onlyIfFirst }: KeysRequest,
    standing: Standing,
  ) {
    const ring = await manager.findBy(DataKeyEntity, { userId });
    if (onlyIfFirst && ring.length > 0) return;

    const isVouched = standing !== 'session';
    const keyIds = new Set([...ring, ...keys].map(({ keyId }) => keyId));
    if (keyIds.size > ACCOUNT_LIMITS.dataKeys) throw new Refusal('too_many_keys');
    const unvouched = keyIds.size - ring.filter((key) => key.isVouched).length;
    if (!isVouched && unvouched > MOST_UNVOUCHED) throw new Refusal('confirm_first');

    for (const [keyId, sent] of new Map(keys.map((key) => [key.keyId, key]))) {
      const stored = ring.find((key) => key.keyId === keyId);
      const proofHash = hashToken(sent.proof);
      if (stored && stored.proofHash !== proofHash) throw new Refusal('invalid', { keys: 'invalid' });

      const withinRing = Object.entries(sent.ringWraps).filter(([under]) => keyIds.has(under));
      const additions = {
        ringWraps: { ...Object.fromEntries(withinRing), ...stored?.ringWraps },
        isCodeSaved: stored?.isCodeSaved || sent.isCodeSaved,
        ...(standing === 'password' &&
          sent.passwordWrap && { passwordWrap: sent.passwordWrap, isPasswordCurrent: true }),
      };
      const lasting = { userId, keyId, proofHash, recoveryWrap: sent.recoveryWrap, isVouched };
      if (stored) await manager.update(DataKeyEntity, { userId, keyId }, additions);
      else await manager.insert(DataKeyEntity, { ...lasting, ...additions });
    }
  }

  /** The wraps stay, since the earlier password may yet be remembered. */
  async outdatePasswordWraps(manager: EntityManager, userId: string) {
    await manager.update(DataKeyEntity, { userId }, { isPasswordCurrent: false });
  }

  /** Whether the proofs come from a device that holds one of the member's own keys. */
  recognises(userId: string, proofs: string[]) {
    const proofHash = In(proofs.map(hashToken));
    return this.database.manager.existsBy(DataKeyEntity, { userId, isVouched: true, proofHash });
  }
}

import { Inject, Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { InjectRepository } from '@nestjs/typeorm';
import { addDays } from 'date-fns';
import { EncryptJWT, jwtDecrypt } from 'jose';
import { Repository, type EntityManager } from 'typeorm';
import { LOGGER, type Logger } from '../logging/logger';
import { keyedHash } from '../sessions/secrets';
import { SETTINGS, type Settings } from '../settings/settings';
import { OIDC_PROVIDERS, type OidcProviders, type Vouched } from './oidc-provider';
import { RevocationEntity, type Person } from './provider.entities';

const DAYS_OF_TRYING = 30;
const REVOCATIONS_PER_ROUND = 200;

/** Keeps a provider's refresh tokens encrypted, and revokes them when the member leaves. */
@Injectable()
export class GrantsService implements BeforeApplicationShutdown {
  private readonly key: Uint8Array;
  private round = Promise.resolve();

  constructor(
    @InjectRepository(RevocationEntity) private readonly revocations: Repository<RevocationEntity>,
    @Inject(OIDC_PROVIDERS) private readonly providers: OidcProviders,
    @Inject(LOGGER) private readonly logger: Logger,
    @Inject(SETTINGS) settings: Settings,
  ) {
    this.key = Buffer.from(keyedHash(settings.SERVER_SECRET, 'grants'), 'base64url');
  }

  async seal({ clientId, refreshToken }: Vouched): Promise<Person['grants']> {
    if (!refreshToken) return {};
    const sealed = new EncryptJWT({ refreshToken }).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' });
    return { [clientId]: await sealed.encrypt(this.key) };
  }

  /** Notes the tokens in the caller's transaction, so that an outage delays their revocation and nothing else. */
  async queue(manager: EntityManager, people: Person[]) {
    const expiresAt = addDays(new Date(), DAYS_OF_TRYING);
    const rows = people.flatMap(({ provider, grants }) =>
      Object.entries(grants).map(([clientId, sealedToken]) => ({
        provider,
        clientId,
        sealedToken,
        expiresAt,
      })),
    );
    await manager.insert(RevocationEntity, rows);
  }

  /** Never rejects, so nobody has to wait for it. */
  @Cron(CronExpression.EVERY_10_MINUTES)
  revokeQueued(): Promise<void> {
    return (this.round = this.round
      .then(() => this.revokeNewest())
      .catch((err: unknown) => this.logger.warn({ err }, 'a token was not revoked; it will be tried again')));
  }

  beforeApplicationShutdown() {
    return this.round;
  }

  private async revokeNewest() {
    const queued = await this.revocations.find({ order: { expiresAt: 'DESC' }, take: REVOCATIONS_PER_ROUND });
    const results = await Promise.allSettled(queued.map((revocation) => this.revoke(revocation)));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  private async revoke({ provider, clientId, sealedToken }: RevocationEntity) {
    const issuer = this.providers[provider];
    if (!issuer) return;
    const { payload } = await jwtDecrypt<{ refreshToken: string }>(sealedToken, this.key);
    await issuer.revoke(clientId, payload.refreshToken);
    await this.revocations.delete({ sealedToken });
  }
}

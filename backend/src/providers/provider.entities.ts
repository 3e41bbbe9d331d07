import type { Provider } from '@remanso/core/account';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Who a provider says someone is. */
export interface Person {
  provider: Provider;
  subject: string;
  email: string | null;
  /** Encrypted refresh tokens by client id, kept only in order to revoke them. */
  grants: Record<string, string>;
}

/** How a member signs in with Google or Apple. The e-mail address is shown to them, and finds nobody. */
@Entity('identities')
export class IdentityEntity implements Person {
  @PrimaryColumn('uuid') userId!: string;
  @PrimaryColumn('text') provider!: Provider;
  @Column('text') subject!: string;
  @Column('text', { nullable: true }) email!: string | null;
  @Column('jsonb') grants!: Record<string, string>;
}

/** A sign-in that waits for the provider's answer. */
@Entity('provider_flows')
export class FlowEntity {
  @PrimaryColumn('text') stateHash!: string;
  @Column('text') provider!: Provider;
  @Column('text') challenge!: string;
  @Column('timestamptz') expiresAt!: Date;
}

/** A verified answer that waits for the app to collect it. */
@Entity('provider_tickets')
export class TicketEntity implements Person {
  @PrimaryColumn('text') ticketHash!: string;
  @Column('text') challenge!: string;
  @Column('text') provider!: Provider;
  @Column('text') subject!: string;
  @Column('text', { nullable: true }) email!: string | null;
  @Column('jsonb') grants!: Record<string, string>;
  @Column('timestamptz') expiresAt!: Date;
}

/** A token that its provider has yet to revoke. It names no member. */
@Entity('revocations')
export class RevocationEntity {
  @PrimaryColumn('text') sealedToken!: string;
  @Column('text') provider!: Provider;
  @Column('text') clientId!: string;
  @Column('timestamptz') expiresAt!: Date;
}

import { Inject, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { PHONE_RETURN_URL, PROVIDER_RETURN_PATH, PROVIDERS, type Provider } from '@remanso/core/account';
import type { BrowserAnswer, BrowserStart, NativeAnswer, NativeFlow } from '@remanso/core/contracts';
import { addMinutes } from 'date-fns';
import { MoreThan, Repository } from 'typeorm';
import { takeOnce } from '../database/once';
import { Refusal } from '../http/refusal';
import { networkOf, RateLimits, type Rate } from '../limits/rate-limits';
import { LOGGER, type Logger } from '../logging/logger';
import { hashToken, keyedHash, randomToken } from '../sessions/secrets';
import { SETTINGS, type Settings } from '../settings/settings';
import { GrantsService } from './grants.service';
import { OIDC_PROVIDERS, type FlowChecks, type OidcProviders, type Vouched } from './oidc-provider';
import { FlowEntity } from './provider.entities';
import { TicketsService } from './tickets.service';

const STARTS: Rate = { name: 'provider.start', most: 300, minutes: 15 };
const FLOW_MINUTES = 30;
/** How Google and Apple say that the person changed their mind. */
const CANCELLATIONS = ['access_denied', 'user_cancelled_authorize'];

/** Takes someone to a provider and back, and turns the provider's answer into a ticket. */
@Injectable()
export class FlowsService {
  constructor(
    @InjectRepository(FlowEntity) private readonly flows: Repository<FlowEntity>,
    @Inject(OIDC_PROVIDERS) private readonly providers: OidcProviders,
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly tickets: TicketsService,
    private readonly grants: GrantsService,
    private readonly rates: RateLimits,
  ) {}

  configured(): Provider[] {
    return PROVIDERS.filter((provider) => this.providers[provider]);
  }

  /** Resolves with where to send the browser. */
  async startInBrowser(
    provider: Provider,
    { challenge, returnTo }: BrowserStart,
    ip: string,
  ): Promise<string> {
    const issuer = this.issuerOf(provider);
    const wayBack = this.waysBack().indexOf(returnTo);
    if (wayBack < 0) throw new Refusal('invalid', { returnTo: 'invalid' });
    try {
      return await issuer.authorizationUrl(
        await this.open({ provider, challenge }, ip, `${randomToken()}.${wayBack}`),
      );
    } catch (error) {
      return `${returnTo}?refusal=${this.refusalFor(error, 'provider_unreachable').code}`;
    }
  }

  /** Resolves with the app's address, bearing a ticket, a refusal, or nothing when the person cancelled. */
  async finishInBrowser(provider: Provider, answer: BrowserAnswer): Promise<string> {
    // Read from the state, so that someone whose flow has lapsed is still led back to the app.
    const returnTo = this.waysBack()[Number(answer.state.split('.')[1])];
    if (!returnTo) throw new Refusal('provider_refused');
    if (CANCELLATIONS.includes(answer.error ?? '')) return returnTo;
    try {
      const flow = await this.close(provider, answer.state);
      const vouched = await this.issuerOf(provider).verifyBrowserAnswer(answer, this.checksOf(answer.state));
      return `${returnTo}?ticket=${await this.ticketFor(flow, vouched)}`;
    } catch (error) {
      return `${returnTo}?refusal=${this.refusalFor(error, 'provider_refused').code}`;
    }
  }

  async startNative(challenge: string, ip: string): Promise<NativeFlow> {
    this.issuerOf('apple');
    const { state, nonce } = await this.open({ provider: 'apple', challenge }, ip);
    return { state, nonce };
  }

  async finishNative(answer: NativeAnswer): Promise<{ ticket: string }> {
    const flow = await this.close('apple', answer.state);
    const vouched = await this.issuerOf('apple')
      .verifyNativeAnswer(answer, this.checksOf(answer.state))
      .catch((error: unknown) => Promise.reject(this.refusalFor(error, 'provider_refused')));
    return { ticket: await this.ticketFor(flow, vouched) };
  }

  private waysBack() {
    return [PHONE_RETURN_URL, ...this.settings.WEB_ORIGINS.map((origin) => origin + PROVIDER_RETURN_PATH)];
  }

  private issuerOf(provider: Provider) {
    const issuer = this.providers[provider];
    if (!issuer) throw new Refusal('not_found');
    return issuer;
  }

  private async open(flow: Pick<FlowEntity, 'provider' | 'challenge'>, ip: string, state = randomToken()) {
    await this.rates.take(STARTS, networkOf(ip));
    await this.flows.insert({
      ...flow,
      stateHash: hashToken(state),
      expiresAt: addMinutes(new Date(), FLOW_MINUTES),
    });
    return this.checksOf(state);
  }

  /** A flow takes one answer. */
  private async close(provider: Provider, state: string) {
    const live = { provider, stateHash: hashToken(state), expiresAt: MoreThan(new Date()) };
    const flow = await takeOnce(this.flows, live);
    if (!flow) throw new Refusal('provider_refused');
    return flow;
  }

  /** Derived rather than stored, so that the database alone cannot finish a flow. */
  private checksOf(state: string): FlowChecks {
    const derive = (purpose: string) => keyedHash(this.settings.SERVER_SECRET, purpose, state);
    return { state, nonce: derive('nonce'), pkceVerifier: derive('pkce') };
  }

  private async ticketFor({ provider, challenge }: FlowEntity, vouched: Vouched) {
    const { subject, email } = vouched;
    return this.tickets.issue(
      { provider, subject, email, grants: await this.grants.seal(vouched) },
      challenge,
    );
  }

  private refusalFor(err: unknown, code: Refusal['code']) {
    if (err instanceof Refusal) return err;
    this.logger.warn({ err }, 'a sign-in with a provider failed');
    return new Refusal(code);
  }
}

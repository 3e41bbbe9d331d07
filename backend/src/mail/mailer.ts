import { Inject, Injectable } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { Refusal } from '../http/refusal';
import { LOGGER, type Logger } from '../logging/logger';
import { SETTINGS, type Settings } from '../settings/settings';
import { needsTls } from '../settings/tls';
import type { Letter } from './letters';

const TIMEOUT_MS = 10_000;

@Injectable()
export class Mailer {
  private readonly transport;

  constructor(
    @Inject(SETTINGS) settings: Settings,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {
    const server = new URL(settings.SMTP_URL);
    this.transport = createTransport(
      {
        host: server.hostname,
        port: Number(server.port) || undefined,
        secure: server.protocol === 'smtps:',
        requireTLS: needsTls(settings.SMTP_URL, settings),
        auth: server.username
          ? { user: decodeURIComponent(server.username), pass: decodeURIComponent(server.password) }
          : undefined,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      },
      { from: { name: 'Remanso', address: settings.MAIL_FROM } },
    );
  }

  async send(address: string, letter: Letter) {
    try {
      await this.transport.sendMail({ to: { name: '', address }, ...letter });
    } catch (err) {
      this.logger.error({ err }, 'mail was not sent');
      throw new Refusal('mail_failed');
    }
  }
}

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listen } from '../listen';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** A real SMTP server on loopback that keeps what it receives, and a page that shows it, newest first. */
export async function startMailbox(onMail?: (mail: Mail) => void) {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const mail = { to: session.envelope.rcptTo.map(({ address }) => address).join(), subject, text };
        mails.unshift(mail);
        onMail?.(mail);
        done();
      }, done);
    },
  });
  // A sender that drops its connection is no reason to stop.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const page = await listen((request, response) => {
    const to = new URL(request.url ?? '', 'http://localhost').searchParams.get('to');
    const shown = mails
      .filter((mail) => !to || mail.to === to)
      .map((mail) => `To: ${mail.to}\nSubject: ${mail.subject}\n\n${mail.text}`);
    response
      .setHeader('content-type', 'text/plain; charset=utf-8')
      .end(shown.join('\n---\n\n') || 'No mail yet.');
  });

  return {
    mails,
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    pageUrl: page.url,
    close() {
      smtp.close();
      page.close();
    },
  };
}

/** The code in the newest mail to an address. */
export async function readCode(pageUrl: string, to: string) {
  const page = await (await fetch(`${pageUrl}/?${new URLSearchParams({ to })}`)).text();
  return page.split('\n---\n')[0]?.match(/ (\d{6,})\n/)?.[1];
}

import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox(port: number, options?: SMTPServerOptions) {
  const mails: { to: string; raw: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...options,
    onData(stream, { envelope }, done) {
      void text(stream).then((raw) => {
        mails.push({ to: envelope.rcptTo.map(({ address }) => address).join(), raw });
        done();
      });
    },
  });
  // Such as a client's refusal of the certificate.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return {
    port,
    url: `smtp://127.0.0.1:${port}`,
    mails,
    lastCodeFor: (email: string) =>
      /code is (\d{6})/.exec(mails.findLast(({ to }) => to === email)!.raw)![1]!,
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

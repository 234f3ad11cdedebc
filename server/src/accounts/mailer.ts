import { createTransport } from 'nodemailer';
import { isLoopback, type Settings } from '../settings';

export const CODE_LIFETIME_MIN = 10;

export interface Mailer {
  sendCode(email: string, code: string): Promise<void>;
}

function smtpMailer(url: string, from: string): Mailer {
  const { password, hostname } = new URL(url);
  const transport = createTransport({
    url,
    // A password crosses the network only encrypted.
    requireTLS: password !== '' && !isLoopback(hostname),
    connectionTimeout: 5_000,
    greetingTimeout: 5_000,
    socketTimeout: 10_000,
  });
  return {
    async sendCode(email, code) {
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        subject: 'Your Athlete sign-in code',
        text: [
          `Your sign-in code is ${code}`,
          `It works once, for ${CODE_LIFETIME_MIN} minutes.`,
          'If you did not ask for it, you can ignore this e-mail.',
        ].join('\n\n'),
      });
    },
  };
}

/** Without `SMTP_URL`, codes are shown to the person at the terminal and never reach a file or a pipe. */
export function createMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL, local }: Settings): Mailer {
  if (SMTP_URL) {
    return smtpMailer(
      SMTP_URL,
      MAIL_FROM ?? `Athlete <no-reply@${new URL(PUBLIC_URL ?? 'http://localhost').hostname}>`,
    );
  }
  return {
    sendCode(email, code) {
      if (!local && process.stdout.isTTY) console.log(`Sign-in code for ${email}: ${code}`);
      return Promise.resolve();
    },
  };
}

import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

export interface MailSender {
  sendMail(message: { to: string; subject: string; text: string }): Promise<void>;
}

export function createSmtpMailSender(smtpUrl: string, from: string): MailSender {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ from, ...message });
    },
  };
}

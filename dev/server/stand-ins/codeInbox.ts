import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import type { SmsSender } from '@cuebird/server/accounts/smsSender';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** Receives verification codes through a loopback SMTP server and a logging SmsSender. */
export interface CodeInbox {
  smtpUrl: string;
  smsSender: SmsSender;
  getLatestCode(recipient: string): string | undefined;
  close(): Promise<void>;
}

export type CodeListener = (recipient: string, verificationCode: string) => void;

export async function startCodeInbox(onCode?: CodeListener): Promise<CodeInbox> {
  const codesByRecipient = new Map<string, string>();

  function receiveMessage(recipient: string, text: string): void {
    const verificationCode = text.match(/\d{6}/)?.[0];
    if (!verificationCode) return;
    codesByRecipient.set(recipient, verificationCode);
    onCode?.(recipient, verificationCode);
  }

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, acknowledge) {
      const mail = await PostalMime.parse(await buffer(stream));
      receiveMessage(session.envelope.rcptTo[0].address, mail.text ?? '');
      acknowledge();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    smsSender: { sendSms: async ({ to, text }) => receiveMessage(to, text) },
    getLatestCode: (recipient) => codesByRecipient.get(recipient),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export type ReceivedCode = { email: string; code: string };

export type SmtpInbox = {
  url: string;
  /** The latest code sent to `email`, or to anyone. */
  findLatestCode: (email?: string) => ReceivedCode | undefined;
  close: () => Promise<void>;
};

/** Starts an SMTP server on a free loopback port that collects sign-in codes. */
export async function startSmtpInbox(
  onCode?: (receivedCode: ReceivedCode) => void,
): Promise<SmtpInbox> {
  const receivedCodes: ReceivedCode[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      readText(stream).then(message => {
        const email = session.envelope.rcptTo[0]?.address;
        const code = message.match(/^Subject: (\d+)/m)?.[1];
        if (email && code) {
          receivedCodes.push({ email, code });
          onCode?.({ email, code });
        }
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  // A TCP listener's address is always an AddressInfo.
  const { port } = listener.address() as AddressInfo;

  return {
    url: `smtp://127.0.0.1:${port}`,
    findLatestCode: email =>
      receivedCodes.findLast(
        receivedCode => email === undefined || receivedCode.email === email,
      ),
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';

export interface ReceivedMail {
  recipient: string;
  /** The six digits in the subject of a sign-in email. */
  code: string | undefined;
  /** The MIME message as it was delivered. */
  source: string;
}

interface SmtpInbox {
  url: string;
  stop: () => Promise<void>;
  /** Listens on the same port again after `stop`. */
  start: () => Promise<void>;
}

/** Starts an SMTP server on a free loopback port that passes each message to `onMail`. */
export async function startSmtpInbox(onMail: (mail: ReceivedMail) => void): Promise<SmtpInbox> {
  let server: SMTPServer | undefined;
  let port = 0;

  async function start(): Promise<void> {
    if (server) return;
    server = createSmtpServer(onMail);
    const listener = server.listen(port, HOST);
    await once(listener, 'listening');
    port = (listener.address() as AddressInfo).port;
  }

  async function stop(): Promise<void> {
    const runningServer = server;
    server = undefined;
    if (runningServer) await new Promise<void>((resolve) => runningServer.close(() => resolve()));
  }

  await start();
  return { url: `smtp://${HOST}:${port}`, start, stop };
}

function createSmtpServer(onMail: (mail: ReceivedMail) => void): SMTPServer {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => {
      text(stream).then((source) => {
        const code = /^Subject:.*\b(\d{6})\b/m.exec(source)?.[1];
        for (const { address } of session.envelope.rcptTo)
          onMail({ recipient: address, code, source });
        callback();
      }, callback);
    },
  });
  server.on('error', (error: Error) => console.error(`SMTP inbox: ${error.message}`));
  return server;
}

import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { DEV_PROJECT_ID, LOOPBACK_HOST, type Ports } from '../ports';
import { SMS_GATEWAY_SUFFIX, type ActionLink, type InboxMessage } from './inboxMessage';
import { renderInboxPage } from './renderInboxPage';

const MAX_MESSAGE_COUNT = 500;

interface OobCodesResponse {
  oobCodes: { email: string; newEmail?: string; requestType: string; oobLink: string }[];
}

async function fetchActionLinks(ports: Ports): Promise<ActionLink[]> {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${ports.auth}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = (await response.json()) as OobCodesResponse;
  return oobCodes.reverse().map(({ email, newEmail, requestType, oobLink }) => ({
    recipient: newEmail ?? email,
    requestType,
    url: oobLink,
  }));
}

function createSmtpServer(messages: InboxMessage[]): SMTPServer {
  return new SMTPServer({
    // The library's built-in TLS certificate has expired.
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then((content) => PostalMime.parse(content))
        .then(({ subject = '', text = '' }) => {
          for (const { address } of envelope.rcptTo) {
            const recipient = address.replace(SMS_GATEWAY_SUFFIX, '');
            messages.unshift({ recipient, subject, text, receivedAt: Date.now() });
          }
          messages.splice(MAX_MESSAGE_COUNT);
          callback();
        }, callback);
    },
  });
}

/**
 * Starts the SMTP server, the inbox page and its JSON form at /messages.json, all on the loopback
 * interface. Returns the function that stops them.
 */
export async function startInbox(ports: Ports): Promise<() => Promise<void>> {
  const messages: InboxMessage[] = [];
  const allowedHosts = [`localhost:${ports.inbox}`, `${LOOPBACK_HOST}:${ports.inbox}`];

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    // Checking Host stops a web page from reading the inbox through DNS rebinding.
    if (!allowedHosts.includes(request.headers.host ?? '')) {
      response.writeHead(403).end();
      return;
    }
    const content = { messages, links: await fetchActionLinks(ports) };
    const isJson = request.url === '/messages.json';
    response.setHeader(
      'content-type',
      `${isJson ? 'application/json' : 'text/html'}; charset=utf-8`,
    );
    response.end(isJson ? JSON.stringify(content) : renderInboxPage(content));
  }

  const httpServer = createServer((request, response) => {
    handleRequest(request, response).catch(() =>
      response.writeHead(503).end('The Auth emulator is not answering yet.'),
    );
  });
  const smtpServer = createSmtpServer(messages);
  smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  await Promise.all([
    once(httpServer.listen(ports.inbox, LOOPBACK_HOST), 'listening'),
    once(smtpServer.listen(ports.smtp, LOOPBACK_HOST), 'listening'),
  ]);
  return async () => {
    httpServer.close().closeAllConnections();
    await new Promise<void>((resolve) => smtpServer.close(resolve));
  };
}

import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export type MockRequest = {
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
  /** Resolves when the response has been sent or the client has disconnected. */
  closed: Promise<unknown>;
};

export type MockResponse = { status?: number; body?: unknown };

type RequestHandler = (
  request: MockRequest,
) => MockResponse | Promise<MockResponse>;

/** Starts a JSON server on loopback that records its requests and stops with the test. */
export async function startMockHttpServer(
  handleRequest: RequestHandler,
): Promise<{ url: string; requests: MockRequest[] }> {
  const requests: MockRequest[] = [];
  const server = createServer((message, response) => {
    void text(message).then(async body => {
      const request = {
        method: message.method ?? '',
        path: message.url ?? '',
        headers: message.headers,
        body,
        closed: once(response, 'close'),
      };
      requests.push(request);
      const reply = await handleRequest(request);
      response
        .writeHead(reply.status ?? 200, { 'Content-Type': 'application/json' })
        .end(JSON.stringify(reply.body));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  // A server that listens on a TCP port always reports an AddressInfo.
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, requests };
}

/** Builds an inference server's reply whose generated text is `content`. */
export function buildCompletion(
  content: string,
  finishReason = 'stop',
): MockResponse {
  return {
    body: { choices: [{ finish_reason: finishReason, message: { content } }] },
  };
}

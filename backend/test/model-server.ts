import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

export interface ModelRequest {
  headers: Record<string, string | string[] | undefined>;
  body: { model: string; messages: { role: string; content: string }[]; tools?: unknown[] };
  /** Settles when the connection ends: true if the backend hung up before the reply was whole. */
  abandoned: Promise<boolean>;
}

/** How the model answers one request. */
export interface ModelReply {
  /** Refuses with this status, and `error` as its message. */
  status?: number;
  error?: string;
  /** Text to send, and promises to wait for, in order. */
  pieces?: (string | Promise<unknown>)[];
  firstAfterMs?: number;
  everyMs?: number;
  /** Sends each event in single bytes. */
  bytewise?: boolean;
  /** Calls the tool with these arguments. */
  toolCall?: object;
  /** A finish reason, or `cut` (the socket is destroyed), `close` (no finish reason) or `hang`. The default is `stop`. */
  end?: 'stop' | 'length' | 'content_filter' | 'cut' | 'close' | 'hang';
}

export const PLAIN_REPLY: ModelReply = {
  pieces: [
    'Yes, ',
    'take the offer. ',
    'Read it twice first.',
    '\n\n[[FOLLOW-UPS]]\nWhen should I start?\nWhat about pay?',
  ],
};

async function play(response: ServerResponse, reply: ModelReply): Promise<void> {
  const {
    status,
    error = 'Refused',
    pieces = [],
    firstAfterMs,
    everyMs,
    bytewise,
    toolCall,
    end = 'stop',
  } = reply;
  if (firstAfterMs) await sleep(firstAfterMs);
  if (status) {
    response.writeHead(status, { 'content-type': 'application/json' });
    return void response.end(JSON.stringify({ error: { message: error } }));
  }
  response.writeHead(200, { 'content-type': 'text/event-stream' });
  const write = (bytes: Uint8Array) => new Promise((written) => response.write(bytes, written));
  const send = async (delta: object, finish_reason: string | null = null) => {
    const event = Buffer.from(
      `data: ${JSON.stringify({ id: 'reply', choices: [{ index: 0, delta, finish_reason }] })}\n\n`,
    );
    for (const bytes of bytewise ? Array.from(event, (byte) => Uint8Array.of(byte)) : [event])
      await write(bytes);
  };

  for (const piece of pieces) {
    if (response.destroyed) return;
    await (typeof piece === 'string' ? send({ role: 'assistant', content: piece }) : piece);
    if (everyMs) await sleep(everyMs);
  }
  if (toolCall) {
    const call = { name: 'read_day', arguments: JSON.stringify(toolCall) };
    await send({ tool_calls: [{ index: 0, id: 'call', type: 'function', function: call }] });
  }
  if (end === 'hang') return;
  if (end === 'cut') return void response.destroy();
  if (end !== 'close') await send({}, toolCall ? 'tool_calls' : end);
  response.end(end === 'close' ? '' : 'data: [DONE]\n\n');
}

/** A stand-in for a language model: a local server that speaks the chat-completions protocol and says what it is told. */
export async function startModelServer(usual: ModelReply = PLAIN_REPLY) {
  const requests: ModelRequest[] = [];
  const queue: ModelReply[] = [];
  const server = createServer(async (request, response) => {
    const abandoned = once(response, 'close').then(() => !response.writableEnded);
    requests.push({
      headers: request.headers,
      body: (await json(request)) as ModelRequest['body'],
      abandoned,
    });
    await play(response, queue.shift() ?? usual);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;

  return {
    /** The backend's settings for this model. */
    env: { AI_BASE_URL: url, AI_MODEL: 'local-test-model' },
    requests,
    /** Sets the replies to the next requests. After them it gives its usual one. */
    willReply: (...replies: ModelReply[]) => void queue.push(...replies),
    reset() {
      requests.length = 0;
      queue.length = 0;
    },
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

export type ModelServer = Awaited<ReturnType<typeof startModelServer>>;

/** A piece that holds a reply back until `open` is called. */
export function gate(): Promise<void> & { open: () => void } {
  let open = () => {};
  const opened = new Promise<void>((resolve) => (open = resolve));
  return Object.assign(opened, { open });
}

import { PassThrough } from 'node:stream';
import type { AnswerEvent } from '@astro/contract';
import type { FastifyReply } from 'fastify';

export interface EventStream {
  /** `done` and `error` end the stream. Nothing happens once the client has left. */
  send: (event: AnswerEvent) => void;
  onLeave: (listener: () => void) => void;
}

/** Answers the request with server-sent events. */
export function openEventStream(reply: FastifyReply): EventStream {
  const body = new PassThrough();
  // A comment sends the headers at once, which tells the client that its question was taken.
  body.write(':\n\n');
  void reply
    .type('text/event-stream; charset=utf-8')
    .headers({ 'cache-control': 'no-store, no-transform', 'x-accel-buffering': 'no' })
    .send(body);

  return {
    send({ event, data }) {
      if (!body.writable) return;
      body.write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
      if (event === 'done' || event === 'error') body.end();
    },
    onLeave: (listener) => (reply.raw.destroyed ? listener() : void reply.raw.once('close', listener)),
  };
}

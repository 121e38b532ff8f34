import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** One line for each request. It names the route and never the address, which can hold a feed token or a signature. */
export class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(err: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    const { method, routeOptions, caller } = request;
    const ms = Math.round(reply.elapsedTime);
    const line = { method, route: routeOptions.url, status: reply.statusCode, ms, userId: caller?.id };
    if (err) reply.log.warn({ ...line, err }, 'reply broke off');
    else reply.log.info(line, 'request');
  }
}

import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Logs a request's route, status and duration in one line. Fastify's default is one line at each end of it. */
export class SingleLineLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'Request received');
  }

  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, err: error }, 'Response failed');
    else reply.log.info(fields, 'Request completed');
  }
}

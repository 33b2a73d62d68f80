import type { Platform } from '@creator/contracts/platforms';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { FakeTokenIssuer, Grant } from './createFakeTokenIssuer.ts';
import type { FaultInjector, ProtocolStep } from './platformFaults.ts';

export type FakeResponse = { statusCode: number; headers?: Record<string, string>; body?: unknown };

/** How one platform words each error. */
export type ErrorResponses = {
  serverError: FakeResponse;
  rateLimit: FakeResponse;
  invalidAccessToken: FakeResponse;
  invalidGrant: FakeResponse;
  buildRejection: (message: string) => FakeResponse;
};

type StepRequest = {
  step: ProtocolStep;
  /** What the request's token or code authorizes; null when that is invalid. */
  grant: Grant | null;
  /** Applies the request. `processingMs` is 0 without a `slowProcessing` fault. */
  handleRequest: (grant: Grant, processingMs: number) => FakeResponse | Promise<FakeResponse>;
};

/** Answers one request of a protocol, after applying the fault that is pending for its step. */
export type RespondToStep = (reply: FastifyReply, request: StepRequest) => Promise<FastifyReply>;

type StepResponderOptions = {
  platform: Platform;
  tokenIssuer: FakeTokenIssuer;
  errorResponses: ErrorResponses;
  consumeFault: FaultInjector['consumeFault'];
};

export function readBearerToken(request: FastifyRequest): string {
  return /^Bearer (\S+)$/.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function createStepResponder(options: StepResponderOptions): RespondToStep {
  const { platform, tokenIssuer, errorResponses, consumeFault } = options;

  /** Returns null when the connection is to be closed without a response. */
  async function buildResponse({ step, grant, handleRequest }: StepRequest): Promise<FakeResponse | null> {
    const refusal = step === 'token' ? errorResponses.invalidGrant : errorResponses.invalidAccessToken;
    if (!grant) return refusal;
    const fault = consumeFault(platform, step);
    switch (fault?.kind) {
      case undefined:
        return handleRequest(grant, 0);
      case 'slowProcessing':
        return handleRequest(grant, fault.processingMs);
      case 'lostRequest':
        return null;
      case 'lostResponse':
        await handleRequest(grant, 0);
        return null;
      case 'serverError':
      case 'rateLimit':
        return errorResponses[fault.kind];
      case 'rejection':
        return errorResponses.buildRejection(fault.message);
      case 'expiredToken':
        tokenIssuer.revokeTokens(grant.username, ['access']);
        return refusal;
      case 'revokedAccess':
        tokenIssuer.revokeTokens(grant.username, ['access', 'refresh']);
        return refusal;
    }
  }

  return async (reply, request) => {
    const response = await buildResponse(request);
    if (!response) {
      reply.hijack().raw.destroy();
      return reply;
    }
    const { statusCode, headers = {}, body } = response;
    return reply.status(statusCode).headers(headers).send(body);
  };
}

import type { Platform } from '@creator/contracts/platforms';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { FakeTokenIssuer, Grant } from './createFakeTokenIssuer.ts';
import { serializeJson } from './largeIds.ts';
import type { FaultInjector, PlatformFault, ProtocolStep } from './platformFaults.ts';

/** A bigint in `body` is sent as a JSON number. */
export type FakeResponse = { statusCode: number; headers?: Record<string, string>; body?: object | string };

/** How one platform words each error. */
export type ErrorResponses = {
  serverError: FakeResponse;
  /** `serverError` when omitted. */
  errorAfterEffect?: FakeResponse;
  rateLimit: FakeResponse;
  invalidAccessToken: FakeResponse;
  missingScope: FakeResponse;
  invalidGrant: FakeResponse;
  buildRejection: (message: string) => FakeResponse;
};

export type StepRequest = {
  step: ProtocolStep;
  /** What the request's token or code authorizes; null when that is invalid. */
  grant: Grant | null;
  requiredScope?: string;
  /** Applies the request. With a `faultKind`, its response is discarded. */
  handleRequest: (grant: Grant, faultKind?: PlatformFault['kind']) => FakeResponse | Promise<FakeResponse>;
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
  async function buildResponse({
    step,
    grant,
    requiredScope,
    handleRequest,
  }: StepRequest): Promise<FakeResponse | null> {
    const refusal = step === 'token' ? errorResponses.invalidGrant : errorResponses.invalidAccessToken;
    if (!grant) return refusal;
    if (requiredScope && !grant.scope.split(' ').includes(requiredScope)) return errorResponses.missingScope;
    const fault = consumeFault(platform, step);
    switch (fault?.kind) {
      case undefined:
      case 'slowProcessing':
        return handleRequest(grant);
      case 'lostRequest':
        return null;
      case 'lostResponse':
        await handleRequest(grant, fault.kind);
        return null;
      case 'errorAfterEffect':
        await handleRequest(grant, fault.kind);
        return errorResponses.errorAfterEffect ?? errorResponses.serverError;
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
    reply.status(statusCode).headers(headers);
    return typeof body === 'object' ? reply.type('application/json').send(serializeJson(body)) : reply.send(body);
  };
}

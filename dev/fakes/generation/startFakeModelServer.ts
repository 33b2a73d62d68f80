import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';

type StopReason = 'complete' | 'truncated' | 'refusal';
type ModelReply = { kind: 'reply'; text: string; stopReason: StopReason };
type ModelResponse = ModelReply | { kind: 'error'; statusCode: number } | { kind: 'noResponse' };

export type FakeModelServer = {
  /** With the version segment, for `AI_BASE_URL`. */
  baseUrl: string;
  receivedRequests: Pick<FastifyRequest, 'headers' | 'body'>[];
  /** Clears `receivedRequests`. Requests get `responses` in order, and the last one repeats. */
  setResponses: (...responses: ModelResponse[]) => void;
  stop: () => Promise<void>;
};

const ANTHROPIC_STOP_REASONS: Record<StopReason, string> = {
  complete: 'end_turn',
  truncated: 'max_tokens',
  refusal: 'refusal',
};

export function buildModelReply(output: object): ModelReply {
  return { kind: 'reply', text: JSON.stringify(output), stopReason: 'complete' };
}

function buildAnthropicMessage({ text, stopReason }: ModelReply): object {
  return {
    id: 'msg_fake',
    type: 'message',
    role: 'assistant',
    content: [{ type: 'text', text }],
    stop_reason: ANTHROPIC_STOP_REASONS[stopReason],
    usage: { input_tokens: 1, output_tokens: 1 },
  };
}

function buildChatCompletion({ text, stopReason }: ModelReply): object {
  const message = stopReason === 'refusal' ? { content: null, refusal: text } : { content: text };
  return {
    id: 'chatcmpl-fake',
    object: 'chat.completion',
    choices: [
      {
        index: 0,
        message: { role: 'assistant', ...message },
        finish_reason: stopReason === 'truncated' ? 'length' : 'stop',
      },
    ],
    usage: { prompt_tokens: 1, completion_tokens: 1, total_tokens: 2 },
  };
}

/** Serves Anthropic's Messages API and OpenAI's Chat Completions API on a free loopback port. */
export async function startFakeModelServer(): Promise<FakeModelServer> {
  const server = Fastify({ forceCloseConnections: true });
  const receivedRequests: FakeModelServer['receivedRequests'] = [];
  let responses: ModelResponse[] = [];

  function sendResponse(
    { headers, body }: FastifyRequest,
    reply: FastifyReply,
    buildBody: (modelReply: ModelReply) => object,
  ): void {
    const response = responses[receivedRequests.length] ?? responses.at(-1);
    receivedRequests.push({ headers, body });
    if (response?.kind === 'reply') void reply.send(buildBody(response));
    if (response?.kind === 'error') {
      // The message quotes the request, which is the worst case for keeping idea text out of logs.
      const error = { type: 'api_error', message: `Could not process ${JSON.stringify(body)}` };
      void reply.status(response.statusCode).send({ type: 'error', error });
    }
  }

  server.post('/v1/messages', (request, reply) => sendResponse(request, reply, buildAnthropicMessage));
  server.post('/v1/chat/completions', (request, reply) => sendResponse(request, reply, buildChatCompletion));

  return {
    baseUrl: `${await server.listen({ host: '127.0.0.1', port: 0 })}/v1`,
    receivedRequests,
    setResponses: (...newResponses) => {
      responses = newResponses;
      receivedRequests.length = 0;
    },
    stop: () => server.close(),
  };
}

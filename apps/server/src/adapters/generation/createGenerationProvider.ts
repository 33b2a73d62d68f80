import { createAnthropic } from '@ai-sdk/anthropic';
import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { APICallError, generateText, NoObjectGeneratedError, Output, type LanguageModel } from 'ai';
import type { z } from 'zod';
import type { GenerationAttempt, GenerationProvider, GenerationResult } from './GenerationProvider.ts';
import type { GenerationSettings } from './generationSettings.ts';
import { postDraftsOutputSchema, scriptOutputSchema, videoHooksOutputSchema } from './outputSchemas.ts';
import { buildPostDraftsPrompt } from './prompts/buildPostDraftsPrompt.ts';
import type { Prompt } from './prompts/buildPrompt.ts';
import { buildScriptPrompt } from './prompts/buildScriptPrompt.ts';
import { buildVideoHooksPrompt } from './prompts/buildVideoHooksPrompt.ts';

const MAX_OUTPUT_TOKENS = 4096;

function createLanguageModel({
  AI_PROTOCOL,
  AI_BASE_URL: baseURL,
  AI_API_KEY: apiKey,
  AI_MODEL,
}: GenerationSettings): LanguageModel {
  if (AI_PROTOCOL === 'anthropic') return createAnthropic({ baseURL, apiKey })(AI_MODEL);
  return createOpenAICompatible({
    name: 'compatible',
    baseURL,
    apiKey,
    supportsStructuredOutputs: true,
    // OpenAI's reasoning models answer the deprecated `max_tokens` with HTTP 400.
    transformRequestBody: (body) => ({ ...body, max_tokens: undefined, max_completion_tokens: MAX_OUTPUT_TOKENS }),
  })(AI_MODEL);
}

/** The AI SDK's errors hold the prompt and the reply, so only these fields leave this module. */
function describeFailure(error: unknown, signal: AbortSignal): string {
  if (signal.aborted) return 'The provider did not answer before the timeout';
  if (APICallError.isInstance(error)) return `The provider request failed with status ${error.statusCode ?? 'none'}`;
  if (NoObjectGeneratedError.isInstance(error))
    return `The reply is not valid output; finishReason is "${error.finishReason ?? 'none'}"`;
  return error instanceof Error ? error.name : 'Unknown error';
}

export function createGenerationProvider(settings: GenerationSettings): GenerationProvider {
  const model = createLanguageModel(settings);

  async function generateReply<Reply>(
    schema: z.ZodType<Reply>,
    { instructions, prompt }: Prompt,
    attempt: GenerationAttempt,
  ): Promise<GenerationResult<Reply>> {
    try {
      const { output } = await generateText({
        model,
        instructions,
        prompt: attempt.previousDefect
          ? `${prompt}\n\nAn earlier reply was rejected. ${attempt.previousDefect}`
          : prompt,
        output: Output.object({ schema }),
        maxOutputTokens: MAX_OUTPUT_TOKENS,
        maxRetries: 0,
        abortSignal: attempt.signal,
        providerOptions: { compatible: { store: false } },
      });
      return { status: 'succeeded', reply: output };
    } catch (error) {
      return { status: 'failed', reason: describeFailure(error, attempt.signal) };
    }
  }

  return {
    generateVideoHooks: (request, attempt) =>
      generateReply(videoHooksOutputSchema, buildVideoHooksPrompt(request), attempt),
    generateScript: (request, attempt) => generateReply(scriptOutputSchema, buildScriptPrompt(request), attempt),
    generatePostDrafts: (request, attempt) =>
      generateReply(postDraftsOutputSchema, buildPostDraftsPrompt(request), attempt),
  };
}

import { createAnthropic } from '@ai-sdk/anthropic';
import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { platformSchema } from '@creator/contracts/platforms';
import { videoHookTypeSchema } from '@creator/contracts/videoHookTypes';
import { APICallError, generateText, NoObjectGeneratedError, Output, type LanguageModel } from 'ai';
import { z } from 'zod';
import type { GenerationAttempt, GenerationProvider, GenerationResult } from './GenerationProvider.ts';
import type { GenerationSettings } from './generationSettings.ts';
import {
  buildPostDraftsPrompt,
  buildScriptPrompt,
  buildVideoHooksPrompt,
  type Prompt,
} from './prompts/buildPrompts.ts';

const MAX_OUTPUT_TOKENS = 4096;

// The schemas have no length or count constraints, which Anthropic rejects; the caller checks those.
// An item never ends in long free text, after which some models close the array early.
const videoHooksOutputSchema = z.object({
  videoHooks: z.array(z.object({ text: z.string(), type: videoHookTypeSchema })),
});
const scriptOutputSchema = z.object({
  beats: z.array(z.object({ spokenText: z.string(), overlayText: z.string(), cueText: z.string() })),
});
const postDraftsOutputSchema = z.object({
  postDrafts: z.array(
    z.object({
      platform: platformSchema,
      title: z.string().nullable(),
      caption: z.string(),
      hashtags: z.array(z.string()),
    }),
  ),
});

function createLanguageModel({
  AI_PROTOCOL,
  AI_BASE_URL: baseURL,
  AI_API_KEY: apiKey,
  AI_MODEL,
}: GenerationSettings): LanguageModel {
  if (AI_PROTOCOL === 'anthropic') return createAnthropic({ baseURL, apiKey })(AI_MODEL);
  return createOpenAICompatible({ name: 'compatible', baseURL, apiKey, supportsStructuredOutputs: true })(AI_MODEL);
}

/** The AI SDK's errors hold the prompt and the reply, so only these fields leave this module. */
function describeFailure(error: unknown): string {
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
      return { status: 'failed', reason: describeFailure(error) };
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

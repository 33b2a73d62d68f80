// The schemas have no length or count constraints, which Anthropic rejects; the caller checks those.
// An item never ends in long free text, after which some models close the array early.
import { generateVideoHooksRoute } from '@creator/contracts/generationApi';
import { parseHashtags } from '@creator/contracts/platformRules';
import { platformSchema } from '@creator/contracts/platforms';
import { videoHookTypeSchema } from '@creator/contracts/videoHookTypes';
import { z } from 'zod';

function normalizeEnumValue(value: string): string {
  return value.toLowerCase().replace(/[\s_-]/g, '');
}

/** The model receives the exact options, but "How-To" is also read as `howTo`. */
function createLenientEnumSchema<Option extends string>(options: Option[]): z.ZodType<Option> {
  return z.preprocess(
    (value) =>
      options.find((option) => typeof value === 'string' && normalizeEnumValue(option) === normalizeEnumValue(value)),
    z.enum(options),
  );
}

/** An item without "#" is one tag, so "leg day" becomes "legday", while "#leg #day" is two. */
function normalizeHashtags(items: string[]): string[] {
  return parseHashtags(items.map((item) => item.replace(/\s/g, '')).join(' '));
}

/** The app already has a title, so an unusable one, such as one with a placeholder, is not worth a retry. */
function discardUnusableTitle(title: string | null): string | null {
  const isValid = generateVideoHooksRoute.response.shape.title.safeParse(title).success;
  return isValid && !title?.includes('[') ? title : null;
}

const textSchema = z.string().trim();

export const videoHooksOutputSchema = z.object({
  videoHooks: z.array(z.object({ text: textSchema, type: createLenientEnumSchema(videoHookTypeSchema.options) })),
  title: textSchema.nullable().overwrite(discardUnusableTitle),
});

export const scriptOutputSchema = z.object({
  beats: z.array(z.object({ spokenText: textSchema, overlayText: textSchema, cueText: textSchema })),
});

export const postDraftsOutputSchema = z.object({
  postDrafts: z.array(
    z.object({
      platform: createLenientEnumSchema(platformSchema.options),
      title: textSchema.nullable(),
      caption: textSchema,
      hashtags: z.array(z.string()).overwrite(normalizeHashtags),
    }),
  ),
});

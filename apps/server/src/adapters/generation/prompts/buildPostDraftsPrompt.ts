import { PLATFORM_RULES } from '@creator/contracts/platformRules';
import type { Platform } from '@creator/contracts/platforms';
import type { PostDraftsRequest } from '../GenerationProvider.ts';
import { buildPrompt, type Prompt } from './buildPrompt.ts';
import { listToneDirections } from './toneGuides.ts';

const PLATFORM_GUIDES: Record<Platform, string[]> = {
  tiktok: [
    'The caption lies over the video, so write one or two casual lines, under 150 characters. Start with the phrase that someone would search for, and end with something easy to answer in a comment. Three to five hashtags: the community’s own, then the topic.',
    'Example: yellow leaves on your pothos? it’s probably not thirsty. how often are you watering, be honest',
  ],
  instagram: [
    'Only the first line shows before "more", so make it complete in about 60 characters. After a blank line, give the useful part in two to four short lines, so that the Reel is worth saving. End by naming when to use it or who to send it to. Three to five specific hashtags.',
    'Example: "Check this before you water.\\n\\nPush a finger into the soil.\\nDamp: wait.\\nDry: soak it and let it drain.\\n\\nSend this to whoever plant-sits for you."',
  ],
  youtube: [
    'Shorts are found by search for months. The title names the subject in its first words and makes an honest promise in under 60 characters, without hashtags. The caption is the description: two or three plain sentences on what the viewer gets, with the terms they would search for. Two or three hashtags. Never use the characters < or >.',
    'Example title: Yellow pothos leaves: check this before you water',
  ],
  x: [
    'People read the post before they play the video, so it must stand alone as an opinion or observation that someone would quote. Aim for under 200 characters, or 100 in Chinese, Japanese or Korean, whose characters count twice, as emoji do. No hashtags, no "watch this", and at most one $cashtag.',
    'Example: A watering schedule is a very organized way to drown a plant.',
  ],
};

function listPlatformDirections(platform: Platform): string[] {
  const { maxTitleLength, maxCaptionLength, maxHashtagCount } = PLATFORM_RULES[platform];
  return [
    `## ${platform}`,
    ...PLATFORM_GUIDES[platform],
    `The platform refuses a caption over ${maxCaptionLength} characters, hashtags included.`,
    ...(maxHashtagCount === null ? [] : [`It refuses more than ${maxHashtagCount} hashtags.`]),
    maxTitleLength === null ? 'title is null.' : `title is required, with at most ${maxTitleLength} characters.`,
  ];
}

export function buildPostDraftsPrompt(request: PostDraftsRequest): Prompt {
  const platforms = [...new Set(request.platforms)];
  return buildPrompt(
    request,
    {
      task: [
        `The creator filmed the script in "beats", which overrides the idea. Write the text to post with it, one draft for each of: ${platforms.join(', ')}.`,
        'Write each as a regular of that platform would, with its own angle and first line. A caption adds to the video: it does not transcribe it, or promise anything that the video lacks.',
        'This text is published as it is. Use no placeholders or square brackets: write around a missing fact. No links, @mentions or "link in bio" unless the material has them. Two emoji at most.',
        'Hashtags go only in the hashtags array, one per item, without "#" or spaces. Each names the subject or its community; never "fyp" or "viral".',
      ],
      tone: listToneDirections(request.tone),
      platforms: platforms.flatMap(listPlatformDirections),
    },
    { beats: request.beats },
  );
}

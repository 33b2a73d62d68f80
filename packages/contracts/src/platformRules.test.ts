import { describe, expect, it } from '@jest/globals';
import { buildPublishedText, countPostText, findPostProblems, parseHashtags } from './platformRules.ts';

const buildText = (fields) => ({ title: 'Squat cues', caption: 'Try this.', hashtags: [], ...fields });
const buildWords = (prefix, wordCount) => Array.from({ length: wordCount }, (_, index) => `${prefix}${index}`);

describe('parseHashtags', () => {
  it.each([
    ['#gym #legday', ['gym', 'legday']],
    [' gym,legday;\r\nsquat ', ['gym', 'legday', 'squat']],
    ['#gym#legday ##squat', ['gym', 'legday', 'squat']],
    ['#LegDay #legday', ['LegDay']],
    ['#leg-day! #mom’s_gym 💪', ['legday', 'moms_gym']],
    ['＃筋トレ、#योग', ['筋トレ', 'योग']],
    ['#cafe\u0301 #café', ['café']],
    ['# , ', []],
  ])('reads %j as %j', (text, expectedHashtags) => {
    expect(parseHashtags(text)).toEqual(expectedHashtags);
  });
});

describe('buildPublishedText', () => {
  it.each([
    ['appends the hashtags', { hashtags: ['gym', '#squat'] }, 'Try this.\n\n#gym #squat'],
    [
      'omits a hashtag that the caption has',
      { caption: 'My #Gym day', hashtags: ['gym', 'squat'] },
      'My #Gym day\n\n#squat',
    ],
    [
      'does not take a URL fragment for a hashtag',
      { caption: 'example.com/#gym', hashtags: ['gym'] },
      'example.com/#gym\n\n#gym',
    ],
    ['publishes hashtags without a caption', { caption: ' ', hashtags: ['gym'] }, '#gym'],
    ['normalizes line breaks', { caption: ' One\r\nTwo\r\n' }, 'One\nTwo'],
  ])('%s', (_description, fields, expectedCaption) => {
    expect(buildPublishedText('tiktok', buildText(fields)).caption).toBe(expectedCaption);
  });

  it('puts a title on one line', () => {
    expect(buildPublishedText('youtube', buildText({ title: ' Squat\r\n cues ' })).title).toBe('Squat cues');
  });

  it('drops the title where the platform takes none', () => {
    expect(buildPublishedText('x', buildText()).title).toBeNull();
  });
});

describe('countPostText', () => {
  it.each([
    ['tiktok', 'é💪', 3],
    ['instagram', 'é💪', 3],
    ['youtube', 'é💪', 6],
    ['x', '筋トレ', 6],
    ['x', '👨‍👩‍👧‍👦', 2],
    ['x', 'example.com', 23],
  ])('counts the %s caption %j as %i', (platform, caption, expectedCount) => {
    expect(countPostText(platform, buildText({ caption })).caption.count).toBe(expectedCount);
  });

  it('includes the hashtags in the caption count', () => {
    expect(countPostText('x', buildText({ caption: 'Hi', hashtags: ['gym'] })).caption).toEqual({
      count: 8,
      limit: 280,
    });
  });
});

describe('findPostProblems', () => {
  it.each([
    ['tiktok', 2200],
    ['instagram', 2200],
    ['youtube', 5000],
    ['x', 280],
  ])('accepts a %s caption of exactly %i', (platform, length) => {
    const video = { durationMs: 180_000, byteCount: 300_000_000 };
    expect(findPostProblems(platform, buildText({ caption: 'a'.repeat(length) }), video)).toEqual([]);
  });

  it.each([
    ['x', 'caption', 'The caption is 2 over X’s limit of 280.', { caption: 'a'.repeat(282) }],
    ['x', 'caption', 'X allows only one $cashtag in a post.', { caption: '$ABC or $XYZ' }],
    ['x', 'caption', 'invisible character', { caption: 'One\uFEFFtwo' }],
    ['tiktok', 'caption', 'Fill in or remove [your number].', { caption: 'I lifted [your number] kg' }],
    ['tiktok', 'hashtags', 'A hashtag can have up to 100 characters.', { hashtags: ['a'.repeat(101)] }],
    ['tiktok', 'hashtags', 'Use up to 100 hashtags on TikTok. Remove 1.', { hashtags: buildWords('tag', 101) }],
    [
      'instagram',
      'hashtags',
      'Use up to 5 hashtags on Instagram. Remove 1.',
      { caption: '#gym', hashtags: buildWords('tag', 5) },
    ],
    ['instagram', 'caption', 'Instagram allows up to 20 @mentions.', { caption: buildWords('@user', 21).join(' ') }],
    ['youtube', 'title', 'YouTube needs a title.', { title: '  ' }],
    ['youtube', 'title', 'The title is 1 over YouTube’s limit of 100.', { title: 'a'.repeat(101) }],
    ['youtube', 'title', 'Fill in or remove [your number].', { title: '[your number] cues' }],
    ['youtube', 'caption', 'YouTube doesn’t allow < or > in the caption.', { caption: 'I <3 squats' }],
  ])('reports for the %s %s: %s', (platform, field, message, fields) => {
    expect(findPostProblems(platform, buildText(fields))).toEqual([
      { field, message: expect.stringContaining(message) },
    ]);
  });

  it.each([
    ['instagram', 'A video for Reels must be at least 3 seconds long.', { durationMs: 2999 }],
    ['instagram', 'A video for Reels can be up to 300 MB.', { byteCount: 300_000_001 }],
    ['youtube', 'A video for Shorts can be up to 3 minutes long.', { durationMs: 180_001 }],
    ['tiktok', 'A video for TikTok can be up to 60 seconds long.', { durationMs: 61_000, maxDurationMs: 60_000 }],
  ])('reports for a %s video: %s', (platform, message, fields) => {
    const video = { durationMs: 30_000, byteCount: 1000, ...fields };
    expect(findPostProblems(platform, buildText(), video)).toEqual([{ field: 'video', message }]);
  });
});

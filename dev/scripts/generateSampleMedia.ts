// Regenerates the preview's sample memo and take with their words files. Needs espeak-ng and ffmpeg.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import type { TimedWord } from '@creator/video-editing';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../preview/public/samples');
/** espeak-ng writes mono 16-bit PCM at this rate, after a 44-byte WAV header. */
const SAMPLE_RATE = 22_050;
const WAV_HEADER_BYTES = 44;

type Phrase = [pauseBeforeMs: number, text: string];

const MEMO_PHRASES: Phrase[] = [
  [400, 'Everyone at my gym stretches for ten minutes,'],
  [200, 'then wonders why the first set feels so heavy.'],
  [600, 'Um,'],
  [300, "I just do three ramp-up sets and I'm ready."],
  [500, 'Dana switched last month and put twenty pounds on her squat.'],
];

const TAKE_PHRASES: Phrase[] = [
  [1500, 'Stop stretching before you lift.'],
  [450, 'Um,'],
  [400, 'Long holds tell your muscles to relax,'],
  [180, 'right before you need them most.'],
  [2500, 'Do three ramp-up sets.'],
  [300, 'Empty bar for five,'],
  [250, 'no wait,'],
  [200, 'sorry.'],
  [900, 'Empty bar for ten,'],
  [160, 'half for five,'],
  [160, 'heavy for two.'],
  [500, 'Uh,'],
  [400, 'Your first work set will feel like your third.'],
  [280, 'It takes four minutes.'],
  [2200, 'Save this for leg day.'],
];

function synthesizeSpeech(text: string): Buffer {
  const pcm = execFileSync('espeak-ng', ['--stdout', '-z', '-v', 'en-us+f3', '-s', '165', text]).subarray(
    WAV_HEADER_BYTES,
  );
  const lastSoundIndex = pcm.findLastIndex((byte) => byte !== 0);
  return pcm.subarray(0, lastSoundIndex - (lastSoundIndex % 2));
}

function createSilence(durationMs: number): Buffer {
  return Buffer.alloc(2 * Math.round((durationMs * SAMPLE_RATE) / 1000));
}

/** Divides the phrase's time among its words, in proportion to how long each takes when spoken alone. */
function estimateWordTimes(text: string, startMs: number, durationMs: number): TimedWord[] {
  const words = text.split(' ').map((word) => ({ word, weight: synthesizeSpeech(word).length }));
  const totalWeight = words.reduce((sum, { weight }) => sum + weight, 0);
  let positionMs = startMs;
  return words.map(({ word, weight }) => {
    const wordStartMs = Math.round(positionMs);
    positionMs += (durationMs * weight) / totalWeight;
    return { text: word, startMs: wordStartMs, endMs: Math.round(positionMs) };
  });
}

function writeSample(fileName: string, phrases: Phrase[], ffmpegArguments: string[]): void {
  const pcmChunks: Buffer[] = [];
  const words: TimedWord[] = [];
  let positionMs = 0;
  for (const [pauseBeforeMs, text] of phrases) {
    const speech = synthesizeSpeech(text);
    const durationMs = (speech.length / 2 / SAMPLE_RATE) * 1000;
    pcmChunks.push(createSilence(pauseBeforeMs), speech);
    words.push(...estimateWordTimes(text, positionMs + pauseBeforeMs, durationMs));
    positionMs += pauseBeforeMs + durationMs;
  }
  const pcmArguments = ['-f', 's16le', '-ar', String(SAMPLE_RATE), '-ac', '1', '-i', '-'];
  execFileSync(
    'ffmpeg',
    [
      '-y',
      '-v',
      'error',
      ...pcmArguments,
      ...ffmpegArguments,
      '-ar',
      '48000',
      '-b:a',
      '64k',
      '-movflags',
      '+faststart',
      fileName,
    ],
    {
      cwd: OUTPUT_DIRECTORY,
      input: Buffer.concat([...pcmChunks, createSilence(1200)]),
    },
  );
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${path.parse(fileName).name}.words.json`),
    `${JSON.stringify({ words })}\n`,
  );
}

const SWAY_FILTER = "scale=760:-2,crop=720:1280:'20+16*sin(t/1.7)':'34+20*sin(t/2.3)',format=yuv420p";

writeSample('memo.m4a', MEMO_PHRASES, []);
writeSample('take.mp4', TAKE_PHRASES, [
  ...['-loop', '1', '-framerate', '30', '-i', 'portrait-1.jpg'],
  ...['-vf', SWAY_FILTER, '-crf', '26', '-g', '30', '-preset', 'veryfast'],
  ...['-shortest', '-fflags', '+shortest', '-max_interleave_delta', '100M'],
]);

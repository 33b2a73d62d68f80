import { expect, it } from '@jest/globals';
import { decodePcm16, encodeWav, encodeWavHeader, WAV_HEADER_BYTES } from './wav.ts';

it('writes a canonical mono 16-bit header', () => {
  const header = Buffer.from(encodeWav(new Float32Array(2), 16_000).subarray(0, WAV_HEADER_BYTES));
  const expectedChunks = [
    '52494646 28000000 57415645',
    '666d7420 10000000 0100 0100 803e0000 007d0000 0200 1000',
    '64617461 04000000',
  ];
  expect(header.toString('hex')).toBe(expectedChunks.join('').replaceAll(' ', ''));
});

it('counts both channels in the sizes of a stereo header', () => {
  const expectedChunks = [
    '52494646 2c000000 57415645',
    '666d7420 10000000 0100 0200 80bb0000 00ee0200 0400 1000',
    '64617461 08000000',
  ];
  expect(Buffer.from(encodeWavHeader(2, 48_000, 2)).toString('hex')).toBe(expectedChunks.join('').replaceAll(' ', ''));
});

it('clamps samples beyond full scale', () => {
  expect([...new Int16Array(encodeWav(Float32Array.of(2, -2), 16_000).buffer, WAV_HEADER_BYTES)]).toEqual([
    32_767, -32_768,
  ]);
});

it('decodes what it encodes, across chunks', async () => {
  const samples = Float32Array.from({ length: 20_000 }, (_, index) => (index - 10_000) / 32_768);
  expect(await decodePcm16(encodeWav(samples, 16_000).subarray(WAV_HEADER_BYTES))).toEqual(samples);
});

it('decodes bytes that start at an odd offset', async () => {
  expect([...(await decodePcm16(Uint8Array.of(9, 0x00, 0x40).subarray(1)))]).toEqual([0.5]);
});

it('ignores an odd last byte', async () => {
  expect([...(await decodePcm16(Uint8Array.of(0x00, 0xc0, 9)))]).toEqual([-0.5]);
});

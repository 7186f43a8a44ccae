import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { runFfmpeg } from '@cuebird/scorer/audio/ffmpeg';
import { describe, expect, it } from 'vitest';

import { runInTemporaryDirectory } from '../../media/localFiles';
import { calculateRms } from '../../scoring/waveform';
import { decodeRecording } from '../decodeRecording';

const TONE_AMPLITUDE = 0.5;
const TONE_EXPRESSION = `${TONE_AMPLITUDE}*sin(2*PI*440*t)`;

function encodeTone({ extension, durationSec = 1, channelCount = 1, options = [] }) {
  const source = `aevalsrc=${Array(channelCount).fill(TONE_EXPRESSION).join('|')}:d=${durationSec}`;
  return runInTemporaryDirectory(async (directory) => {
    const filePath = path.join(directory, `tone.${extension}`);
    await runFfmpeg(['-f', 'lavfi', '-i', source, ...options, filePath], { timeoutMs: 60_000 });
    return readFile(filePath);
  });
}

describe.each([
  ['mono AAC in m4a', { extension: 'm4a' }],
  ['stereo AAC in m4a', { extension: 'm4a', channelCount: 2 }],
  ['16 kHz AAC in 3GP', { extension: '3gp', options: ['-c:a', 'aac', '-ar', '16000'] }],
  ['AAC in fragmented MP4', { extension: 'mp4', options: ['-movflags', 'empty_moov'] }],
  ['Opus in WebM without a duration', { extension: 'webm', options: ['-live', '1'] }],
  ['stereo Opus in Ogg', { extension: 'opus', channelCount: 2 }],
  ['stereo WAV', { extension: 'wav', channelCount: 2 }],
])('%s', async (_name, encoding) => {
  const { samples, sampleRateHz } = await decodeRecording(await encodeTone(encoding));

  it('keeps its duration', () => {
    expect(samples.length / sampleRateHz).toBeCloseTo(1, 1);
  });

  it('keeps its level', () => {
    expect(calculateRms(samples)).toBeCloseTo(TONE_AMPLITUDE / Math.SQRT2, 1);
  });
});

it('decodes a recording of exactly 60 seconds', async () => {
  const audio = await encodeTone({ extension: 'm4a', durationSec: 60, options: ['-ar', '8000'] });

  expect((await decodeRecording(audio)).status).toBe('decoded');
});

it('reports a recording of 61 seconds as too long', async () => {
  const audio = await encodeTone({ extension: 'm4a', durationSec: 61, options: ['-ar', '8000'] });

  expect(await decodeRecording(audio)).toEqual({ status: 'tooLong' });
});

it.each([
  ['an unsupported codec', { extension: 'm4a', options: ['-c:a', 'alac'] }],
  ['a sample rate of 100 Hz', { extension: 'wav', options: ['-ar', '100'] }],
])('reports %s as unreadable', async (_name, encoding) => {
  expect(await decodeRecording(await encodeTone(encoding))).toEqual({ status: 'unreadable' });
});

it('reports bytes that are not audio as unreadable', async () => {
  expect(await decodeRecording(Buffer.from('This is not audio.'))).toEqual({
    status: 'unreadable',
  });
});

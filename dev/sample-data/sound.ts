import { once } from 'node:events';
import { createServer } from 'node:http';

import { PORTS } from '../addresses';

const SAMPLES_PER_SECOND = 8000;
const SECONDS = 30;
const ARPEGGIO_HZ = [220, 277, 330, 440];

/** Serves a tune that stands in for track previews, and gives its address. */
export async function serveSampleSound(host: string): Promise<string> {
  const wave = arpeggio();
  const server = createServer((_, response) => {
    response
      .writeHead(200, { 'Content-Type': 'audio/wav', 'Content-Length': wave.length })
      .end(wave);
  });
  await once(server.listen(PORTS.sampleSound, host), 'listening');
  return `http://${host}:${PORTS.sampleSound}/preview.wav`;
}

/** An 8-bit mono WAV file. */
function arpeggio(): Buffer {
  const samples = Uint8Array.from({ length: SAMPLES_PER_SECOND * SECONDS }, (_, index) => {
    const time = index / SAMPLES_PER_SECOND;
    const pitch = ARPEGGIO_HZ[Math.floor(time * 2) % ARPEGGIO_HZ.length] ?? 0;
    return 128 + 40 * Math.sin(2 * Math.PI * pitch * time);
  });
  const numbers = (...values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer);
  const format = numbers(16, 0x1_0001, SAMPLES_PER_SECOND, SAMPLES_PER_SECOND, 0x8_0001);
  return Buffer.concat([
    Buffer.from('RIFF'),
    numbers(36 + samples.length),
    Buffer.from('WAVEfmt '),
    format,
    Buffer.from('data'),
    numbers(samples.length),
    samples,
  ]);
}

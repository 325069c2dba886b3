import type { Translator } from '../apps/functions/src/services';

/** Marks the text in place of translating it. It has no Latin, so that a failure can be tried. */
export class FakeTranslator implements Translator {
  async translate(text: string, { from, to }: { from: string; to: string }): Promise<string> {
    if (from === 'la' || to === 'la') throw new Error('la is not supported');
    return `[${from} → ${to}] ${text}`;
  }
}

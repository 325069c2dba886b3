import { object, string } from 'yup';

import type { Translator } from '../services';

const replySchema = object({ translatedText: string().required() }).strict();

interface LibreTranslateSettings {
  url: string;
  apiKey: string;
  timeoutMs?: number;
}

/** Speaks to `POST /translate` of a LibreTranslate server. */
export function createLibreTranslator(settings: () => LibreTranslateSettings): Translator {
  return {
    async translate(text, { from, to }) {
      const { url, apiKey, timeoutMs = 20_000 } = settings();
      if (!url) throw new Error('TRANSLATOR_URL is not set');

      const response = await fetch(`${url.replace(/\/$/, '')}/translate`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({
          q: text,
          source: from,
          target: to,
          format: 'text',
          api_key: apiKey,
        }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) throw new Error(`The translator answered ${response.status}`);

      const reply: unknown = await response.json();
      if (!replySchema.isValidSync(reply)) throw new Error('The translator sent no translation');
      return reply.translatedText;
    },
  };
}

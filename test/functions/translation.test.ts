import { json } from 'node:stream/consumers';

import { translateReview } from '@cratefold/api';

import { createLibreTranslator } from '../../apps/functions/src/translation/libre-translator';
import { createAlbum, createReview } from '../support/builders';
import { createMember } from '../support/clients';
import { eventually } from '../support/eventually';
import { serve } from '../support/serve';
import { db, idsIn } from '../support/server';

describe('translating a review', () => {
  let author, reader, album, review;
  const translateTo = (language) => translateReview(reader, { ...review, language });

  beforeEach(async () => {
    [author, reader, album] = await Promise.all([createMember(), createMember(), createAlbum()]);
    review = await createReview(author, album, { body: 'Lovely' });
  });

  it('is cached by review and base language', async () => {
    expect(await translateTo('pt')).toBe('[en → pt] Lovely');
    await db.doc(`${review.path}/translations/pt`).update({ text: 'From the cache' });

    expect([await translateTo('pt-BR'), await translateTo('de')]).toEqual([
      'From the cache',
      '[en → de] Lovely',
    ]);
  });

  it('follows an edit at once', async () => {
    await translateTo('pt');

    await createReview(author, album, { body: 'Dreadful' });

    expect(await translateTo('pt')).toBe('[en → pt] Dreadful');
  });

  it('keeps no translation of words that were edited away', async () => {
    await translateTo('pt');

    await createReview(author, album, { body: 'Dreadful' });

    await eventually(async () => expect(await idsIn(`${review.path}/translations`)).toEqual([]));
  });

  it('says "Translation unavailable" when the translator fails', async () => {
    await expect(translateTo('la')).rejects.toThrow('Translation unavailable');
  });

  it('does not reveal a hidden review, even from the cache', async () => {
    await translateTo('pt');
    await db.doc(review.path).update({ hidden: true });

    await expect(translateTo('pt')).rejects.toThrow('not available');
  });
});

describe('the LibreTranslate client', () => {
  const translateAt = (url) =>
    createLibreTranslator(() => ({ url, apiKey: 'key', timeoutMs: 1000 })).translate('Hello', {
      from: 'en',
      to: 'es',
    });

  it('posts the documented fields and reads the documented reply', async () => {
    let seen;
    const url = await serve(async (request, response) => {
      seen = { line: `${request.method} ${request.url}`, body: await json(request) };
      response.end(JSON.stringify({ translatedText: 'Hola' }));
    });

    expect(await translateAt(`${url}/`)).toBe('Hola');
    expect(seen).toEqual({
      line: 'POST /translate',
      body: { q: 'Hello', source: 'en', target: 'es', format: 'text', api_key: 'key' },
    });
  });

  it('fails when the server refuses', async () => {
    const url = await serve((_, response) => response.writeHead(429).end('{"error":"Slowdown"}'));

    await expect(translateAt(url)).rejects.toThrow('429');
  });

  it('fails on a reply without a translation', async () => {
    await expect(translateAt(await serve((_, response) => response.end('{}')))).rejects.toThrow(
      'no translation',
    );
  });

  it('gives up on a server that does not answer', async () => {
    await expect(translateAt(await serve(() => {}))).rejects.toMatchObject({
      name: 'TimeoutError',
    });
  });

  it('fails when no server is configured', async () => {
    await expect(translateAt('')).rejects.toThrow('TRANSLATOR_URL is not set');
  });
});

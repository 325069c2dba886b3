import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { paths } from '@cratefold/contracts';

import { bundleFunctions } from '../../apps/functions/bundle';
import production from '../../apps/functions/src';
import { LOOPBACK, PORTS } from '../../dev/addresses';
import { createAlbum, createReview } from '../support/builders';
import { createMember } from '../support/clients';
import { linkSentTo } from '../support/inbox';
import { ratesXml } from '../support/rates';
import { serve } from '../support/serve';
import { read } from '../support/server';

const endpoints = Object.entries(production).map(([name, handler]) => ({
  name,
  ...handler.__endpoint,
}));

describe('the production entry', () => {
  it('states each Function’s time-out and memory', () => {
    expect(
      endpoints.filter(
        (one) => !(Number.isInteger(one.timeoutSeconds) && Number.isInteger(one.availableMemoryMb)),
      ),
    ).toEqual([]);
  });

  it('retries every trigger', () => {
    expect(endpoints.filter((one) => one.eventTrigger && !one.eventTrigger.retry)).toEqual([]);
  });

  it('gives each secret to the one Function that needs it', () => {
    const grants = endpoints.flatMap((one) =>
      Array.from(one.secretEnvironmentVariables, ({ key }) => `${one.name}: ${key}`),
    );

    expect(grants).toEqual(['sendSignInLink: SMTP_URL', 'translateReview: TRANSLATOR_API_KEY']);
  });

  it('mails a link through the configured server', async () => {
    Object.assign(process.env, {
      SMTP_URL: `smtp://${LOOPBACK}:${PORTS.inbox}`,
      MAIL_FROM: 'hello@example.com',
      PUBLIC_URL: 'https://example.com',
    });

    await production.sendSignInLink.run({
      data: { email: 'reader@example.com' },
      rawRequest: new Map(),
    });

    expect(linkSentTo('reader@example.com')).toMatch('https://example.com/openApp#/sign-in/');
  });

  it('translates through the configured server', async () => {
    process.env.TRANSLATOR_URL = await serve((_, response) =>
      response.end('{"translatedText":"Olá"}'),
    );
    process.env.TRANSLATOR_API_KEY = 'key';
    const member = await createMember();
    const review = await createReview(member, await createAlbum());

    const reply = await production.translateReview.run({
      data: { ...review, language: 'pt' },
      auth: { token: { uid: member.uid } },
    });

    expect(reply).toEqual({ text: 'Olá' });
  });

  it('stores rates from the configured address', async () => {
    process.env.EXCHANGE_RATES_URL = await serve((_, response) => response.end(ratesXml('1.5')));

    await production.updateRates.run();

    expect(await read(paths.exchangeRates)).toMatchObject({ perEuro: { USD: '1.5' } });
  });
});

describe('the built folder', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'cratefold-'));
  const contentOf = (file) => readFileSync(path.join(folder, file), 'utf8');

  beforeAll(() => bundleFunctions('apps/functions/src/index.ts', folder));

  it('names exactly the npm packages that it loads', () => {
    const loaded = [...contentOf('index.js').matchAll(/(?:require|import)\("([^"/]+)/g)]
      .map(([, name]) => name)
      .filter((name) => !isBuiltin(name));

    expect(Object.keys(JSON.parse(contentOf('package.json')).dependencies).sort()).toEqual(
      [...new Set(loaded)].sort(),
    );
  });

  it('has nothing from dev/ or test/', () => {
    expect(contentOf('index.js')).not.toMatch(/^\/\/ (dev|test)\//m);
  });

  it('loads outside the repository with every Function', () => {
    const names = execFileSync('node', ['-p', 'Object.keys(require("./")).join()'], {
      cwd: folder,
      env: { ...process.env, NODE_PATH: path.resolve('node_modules') },
    });

    expect(String(names).trim()).toBe(endpoints.map(({ name }) => name).join());
  });
});

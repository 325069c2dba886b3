import { today } from '@cratefold/contracts';

import { connectToFirebase, type Services } from '../../apps/functions/src/services';
import { createSmtpMailer } from '../../apps/functions/src/sign-in/smtp-mailer';
import { FakeTranslator } from '../../test/FakeTranslator';
import { functionsUrlOn, LOOPBACK, PORTS } from '../addresses';

/** Round numbers, so that a converted price is easy to check by eye. */
const SAMPLE_RATES = { USD: '1.25', GBP: '0.8', JPY: '160' };

export function createDevServices(): Services {
  return {
    ...connectToFirebase(),
    publicUrl: () => functionsUrlOn(process.env.DEV_HOST),
    mailer: createSmtpMailer(() => ({
      url: `smtp://${LOOPBACK}:${PORTS.inbox}`,
      from: 'Cratefold <hello@cratefold.test>',
    })),
    translator: new FakeTranslator(),
    fetchRates: async () => ({ date: today(), perEuro: SAMPLE_RATES }),
    secrets: { mailer: [], translator: [] },
  };
}

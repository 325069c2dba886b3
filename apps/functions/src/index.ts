import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './create-functions';
import { connectToFirebase } from './services';
import { createSmtpMailer } from './sign-in/smtp-mailer';
import { createLibreTranslator } from './translation/libre-translator';
import { fetchEcbRates } from './valuation/ecb-rates';

const publicUrl = defineString('PUBLIC_URL');
const mailFrom = defineString('MAIL_FROM');
const smtpUrl = defineSecret('SMTP_URL');
const translatorUrl = defineString('TRANSLATOR_URL', { default: '' });
const translatorApiKey = defineSecret('TRANSLATOR_API_KEY');
const exchangeRatesUrl = defineString('EXCHANGE_RATES_URL', { default: '' });

// Settings have values only while a Function runs, so each service reads its own when it is used.
module.exports = createFunctions({
  ...connectToFirebase(),
  publicUrl: () => publicUrl.value(),
  mailer: createSmtpMailer(() => ({ url: smtpUrl.value(), from: mailFrom.value() })),
  translator: createLibreTranslator(() => ({
    url: translatorUrl.value(),
    apiKey: translatorApiKey.value(),
  })),
  fetchRates: async () =>
    exchangeRatesUrl.value() ? fetchEcbRates(exchangeRatesUrl.value()) : null,
  secrets: { mailer: [smtpUrl], translator: [translatorApiKey] },
});

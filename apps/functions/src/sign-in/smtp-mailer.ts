import { createTransport } from 'nodemailer';

import type { Mailer } from '../services';

const TIMEOUT_MS = 8000;

export function createSmtpMailer(settings: () => { url: string; from: string }): Mailer {
  return {
    async send(mail) {
      const { url, from } = settings();
      const timeouts = {
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      };
      await createTransport({ url, ...timeouts }).sendMail({ ...mail, from });
    },
  };
}

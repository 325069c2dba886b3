import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK, PORTS } from '../addresses';

export interface Mail {
  to: string;
  link: string;
}

/** A real SMTP server on loopback. Gives the function that stops it. */
export async function startInbox(onMail: (mail: Mail) => void): Promise<() => Promise<void>> {
  const inbox = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, accept) {
      const { text = '' } = await PostalMime.parse(await buffer(stream));
      const to = session.envelope.rcptTo.map(({ address }) => address).join(', ');
      onMail({ to, link: /^http\S+/m.exec(text)?.[0] ?? '' });
      accept();
    },
  });
  await once(inbox.listen(PORTS.inbox, LOOPBACK), 'listening');
  return () => new Promise((resolve) => inbox.close(() => resolve()));
}

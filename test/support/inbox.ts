import { startInbox } from '../../dev/backend/inbox';

// Importing this gives a test file a real SMTP inbox.

const links = new Map<string, string>();
let stop;

beforeAll(async () => {
  stop = await startInbox(({ to, link }) => links.set(to, link));
});
afterAll(() => stop());

export function linkSentTo(email: string) {
  return links.get(email);
}

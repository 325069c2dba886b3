import { PORTS } from '../addresses';
import { PREVIEW_URL, type Preview } from './preview';

type Step = (app: Preview) => Promise<void>;

function taps(...labels: string[]): Step {
  return (app) => app.tap(...labels);
}

function search(query: string, ...labels: string[]): Step {
  return (app) => app.search(query).then(() => app.tap(...labels));
}

const toTheirProfile = ['Profile', 'Following', 'Side B'];

/** Each screen that waits for the server: its name, the way there, and the step that opens it. */
const SCREENS: [string, Step, Step][] = [
  ['friends', taps('Discover'), taps('Friends')],
  ['discover', taps(), taps('Discover')],
  ['chart', taps(), taps('Discover', 'See all: Trending this week')],
  ['speedrate', taps(), taps('Speedrate')],
  ['review', taps(), taps('Review of Kind of Blue by Lado A')],
  ['search', taps(), search('blue')],
  ['scan', taps('Search', 'Scan a barcode'), taps('Pretend to scan')],
  ['album', search('abbey'), taps('Abbey Road')],
  ['rate', search('abbey'), taps('Abbey Road', 'Log or rate')],
  ['review-editor', search('abbey', 'Abbey Road'), taps('Write review')],
  ['artist', search('abbey', 'Abbey Road'), taps('The Beatles')],
  ['profile', taps(), taps('Profile')],
  ['profile-heard', taps('Profile'), taps('Heard')],
  ['profile-collections', taps('Profile'), taps('Collections')],
  ['follows', taps('Profile'), taps('Followers')],
  ['profile-other', taps('Profile', 'Following'), taps('Side B')],
  ['collection-shared', taps(...toTheirProfile, 'Collections'), taps('Better on side two')],
  ['collection-by-rating', taps('Library', 'Desert island', 'View by'), taps('My rating')],
  ['sale-report', taps('Library', 'Shelf', 'Kind of Blue'), taps('Report a sale')],
  ['shelf', taps('Library'), taps('Shelf')],
];

const BACKEND_PORTS = [PORTS.firestore, PORTS.functions].map(String);

/** Loading, failed and offline, for a server that takes requests and never answers. */
async function shootStates(app: Preview, name: string, approach: Step, open: Step): Promise<void> {
  const { page } = app;
  await app.see('Discover');
  await approach(app);
  await page.waitForTimeout(2000);

  await page.route(
    ({ port }) => BACKEND_PORTS.includes(port),
    () => undefined,
  );
  await open(app);
  await app.scroll(400);
  await app.shoot(`states/${name}-loading`);

  // Past the deadline of a request, the pause before its retry, and the deadline of that.
  for (const wait of ['02:10', '00:05', '02:10']) {
    await page.clock.fastForward(wait);
    await page.waitForTimeout(200);
  }
  await app.shoot(`states/${name}-error`);

  await page.context().setOffline(true);
  await app.shoot(`states/${name}-offline`);

  await page.context().setOffline(false);
  await page.unrouteAll();
  await page.clock.setSystemTime(Date.now());
  await page.goto(PREVIEW_URL);
}

export async function statesTour(app: Preview): Promise<void> {
  await app.page.clock.install();
  await app.signIn('collector');
  for (const screen of SCREENS) await shootStates(app, ...screen);

  await app.tap('Profile', 'Settings', 'Sign out');
  await app.signIn('moderator');
  await shootStates(app, 'moderation', taps('Profile', 'Settings'), taps('Moderation'));
}

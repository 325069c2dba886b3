import type { Preview } from './preview';

export async function catalogueTour(app: Preview): Promise<void> {
  await app.signIn('collector');
  await app.visit('search-start', 'Search');
  await app.search('blue');
  await app.see('Joni Mitchell');
  await app.shoot('search');
  await app.visit('album', 'Kind of Blue');
  await app.visit('album-rate', 'Rated 5');
  await app.visit('album-add-to-collection', 'Close', 'Add to collection');
  await app.visit('album-own-it', 'Close', 'Own it');
  await app.visit('review-editor', 'Close', 'Write review');
  await app.type('Review', 'Second thoughts');
  await app.visit('review-editor-leaving', 'Back');
  await app.visit('track', 'Discard', 'Track 1');
  await app.tap('Back');
  await app.scroll(900);
  await app.shoot('album-reviews');

  await app.search('abbey');
  await app.visit('tracklist', 'Abbey Road', 'All 17 tracks');
  await app.search('idler');
  await app.page.getByText('The Idler Wheel').click();
  await app.shoot('album-long-title');
  await app.search('キャンプ');
  await app.visit('album-japanese', '空中キャンプ');
  await app.search('bloody');
  await app.visit('artist', 'Artists', 'My Bloody Valentine');
  await app.search('zzzz');
  await app.visit('search-nothing', 'Albums');
}

export async function socialTour(app: Preview): Promise<void> {
  await app.signIn('collector');
  await app.shoot('home-friends');
  await app.tap('Review of Kind of Blue by Lado A', 'Translate');
  await app.see('Machine-translated');
  await app.shoot('review');
  await app.visit('review-report', 'Report');
  await app.visit('home-discover', 'Close', 'Back', 'Discover');
  await app.scroll(700);
  await app.shoot('home-discover-taste');
  await app.visit('chart', 'See all: Popular albums');

  await app.visit('profile', 'Profile');
  await app.tap('Heard');
  await app.scroll(400);
  await app.shoot('profile-heard');
  await app.visit('profile-edit', 'Edit profile');
  await app.visit('follows', 'Back', 'Following');
  await app.visit('profile-other', 'Side B', 'Collections');
  await app.visit('collection-shared', 'Better on side two');
  await app.visit('collection-save-copy', 'Save a copy');
}

export async function moderatorTour(app: Preview): Promise<void> {
  await app.signIn('moderator');
  await app.visit('settings', 'Profile', 'Settings');
  await app.visit('settings-currency', 'Currency');
  await app.visit('moderation', 'Close', 'Moderation');
}

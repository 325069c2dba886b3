import { PORTS } from '../addresses';
import type { Preview } from './preview';

export async function offlineTour(app: Preview): Promise<void> {
  await app.signIn('collector');
  await app.tap('Library', 'Shelf');
  await app.see('Estimated value');
  await app.page.context().setOffline(true);

  await app.shoot('offline-shelf');
  await app.visit(
    'offline-collection',
    'Collections',
    'Sunday jazz',
    'Edit collection',
    'Public',
    'Save',
  );
  await app.visit('offline-album', 'Time Out');
  await app.visit('offline-collections', 'Library');
  await app.visit('offline-home', 'Home');
  await app.visit('offline-discover', 'Discover');
  await app.search('blue');
  await app.shoot('offline-search');
  await app.visit('offline-scan', 'Scan a barcode', 'Pretend to scan');
  await app.visit('offline-profile', 'Back', 'Profile');
  await app.visit('offline-sign-out', 'Settings', 'Sign out');
  await app.tap('Stay signed in', 'Delete my account');
  await app.scroll(900);
  await app.shoot('offline-delete-account');
}

/** The phone has a signal, but the server does not answer. */
export async function outageTour(app: Preview): Promise<void> {
  await app.signIn('collector');
  await app.page.route(
    ({ port }) => port === String(PORTS.functions),
    (request) => request.abort(),
  );
  await app.tap('Library', 'Shelf');
  await app.see('could not be updated');
  await app.shoot('error-shelf');
  await app.search('blue');
  await app.shoot('error-search');
  await app.visit('error-translation', 'Home', 'Review of Kind of Blue by Lado A', 'Translate');
}

import type { Preview } from './preview';

export async function collectionsTour(app: Preview): Promise<void> {
  await app.signIn('collector');
  await app.visit('collections', 'Library');
  await app.visit('collection', 'Desert island');
  await app.visit('collection-item', 'Options for Kind of Blue');
  await app.visit('collection-note', 'Edit note');
  await app.visit(
    'collection-position',
    'Close',
    'Options for Loveless',
    'Move to position',
    'Move',
  );
  await app.visit('collection-sorted', 'Close', 'View by', 'Title');
  await app.visit('collection-keep-order', 'Keep this order');
  await app.tap('Cancel', 'Covers');
  await app.scroll(300);
  await app.shoot('collection-covers');
  await app.tap('List', 'Filter');
  await app.type('Filter this collection', 'blue');
  await app.shoot('collection-filtered');
  await app.visit('collection-editor', 'Edit collection');
  await app.visit('collection-delete', 'Delete collection');
  await app.visit('collection-empty', 'Cancel', 'Back', 'Back', 'Record fair hunt');
  await app.tap('Back', 'Desert island', 'Add albums');
  await app.type('Search albums and EPs', 'lo');
  await app.see('A Love Supreme');
  await app.shoot('collection-add-albums');
}

export async function collectorTour(app: Preview): Promise<void> {
  await app.signIn('collector');
  await app.visit('queue', 'Library', 'Queue');
  await app.visit('speedrate', 'Speedrate');
  await app.tap('Back', 'Shelf');
  await app.see('Estimated value');
  await app.shoot('shelf');
  await app.visit('owned-item', 'Kind of Blue');
  await app.tap('Report a sale');
  await app.type('Price you saw or paid', '1,299');
  await app.visit('sale-report', 'Report sale');
  await app.visit('scan', 'Back', 'Discard', 'Back', 'Scan a barcode');
  await app.tap('Pretend to scan');
  await app.see('You already own');
  await app.shoot('scan-found');
  await app.tap('Close', 'Back', 'Scan a barcode');
  await app.type('Enter barcode', '5 012345 678900');
  await app.visit('scan-unknown', 'Look up');
  await app.visit('manual-add', 'Add album manually');
  await app.type('Title', 'blue');
  await app.type('Artist', 'joni mitchell');
  await app.tap('Add album');
  await app.see('Is this the same album?');
  await app.shoot('manual-add-namesake');
}

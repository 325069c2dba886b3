import { reportSale } from '@cratefold/api';
import { LIMITS, paths, today } from '@cratefold/contracts';
import { screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';
import { createAlbums, createSales, shelveAlbum } from '@test/builders';
import { createMember } from '@test/clients';
import { eventually } from '@test/eventually';
import { expectNotToSee, expectToSee, launch, storedOnPhone, tap, type } from '@test/phone';
import { db, settlesTo } from '@test/server';

let member, phone, rare, copy;

beforeEach(async () => {
  member = await createMember();
  const [valued, unvalued, disc] = await createAlbums(['Valued', 'Rare', 'Disc']);
  rare = unvalued;
  await Promise.all([
    createSales(valued, ['20', '30', '40']),
    createSales(rare, ['8', '12']),
    createSales(disc, ['5', '5', '5']),
  ]);
  copy = await shelveAlbum(member, valued);
  await shelveAlbum(member, rare);
  await shelveAlbum(member, disc, { format: 'cd' });
  phone = await launch(member);
  await tap('Library', 'Shelf');
});

const expectTotal = async (total) =>
  expect(await screen.findByLabelText(`Shelf total ${total}`)).toBeOnTheScreen();

async function reportPrice(price) {
  await tap('Rare', 'Report a sale');
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  await type('Price you saw or paid', price);
  await tap('Report sale');
}

it('totals only the vinyl that has an estimate', async () => {
  await expectTotal('$30.00');
  expect(screen.getAllByText('No estimate')).toHaveLength(2);
});

it('filters by format', async () => {
  await tap('CD');

  await expectToSee('Disc');
  await expectNotToSee('Valued');
});

it('filters by text', async () => {
  await type('Do I own this?', 'rar');

  await expectToSee('Rare');
  await expectNotToSee('Valued');
});

it('values in the currency chosen in Settings', async () => {
  await db.doc(paths.exchangeRates).set({ perEuro: { USD: '1.25', JPY: '160' } });

  await tap('Profile', 'Settings', 'Currency', 'JPY', 'Library');

  await expectTotal('¥3,840');
});

it('shows the last known estimates offline', async () => {
  await eventually(async () => expect(await storedOnPhone()).toContain('30.00'));

  phone.loseSignal();
  phone.restart();
  await tap('Shelf');

  await expectTotal('$30.00');
});

it('does not say "No estimate" of a copy that it has not been able to value', async () => {
  await tap('Valued');
  phone.loseSignal();

  await tap('Mint', 'Save');
  await expectToSee('Vinyl · Mint');
  await tap('Valued');

  await expectToSee('Not valued yet');
});

it('saves a price with a decimal comma offline, and sends it later', async () => {
  await tap('Valued');
  phone.loseSignal();

  await type('Purchase price', ' 14,99 ');
  await tap('Save');
  await expectToSee('1 change waiting');
  phone.regainSignal();

  await settlesTo(copy.path, { purchasePrice: '14.99' });
});

it('asks about an ambiguous price', async () => {
  await tap('Valued');

  await type('Purchase price', '1,299');
  await tap('Save');

  await expectToSee(/1,299 can be read two ways/);
});

it('offers a sale report for vinyl alone', async () => {
  await tap('Disc');

  await expectToSee('Your copy');
  await expectNotToSee('Report a sale');
});

it('gives an estimate once a reported sale makes three', async () => {
  await reportPrice('10');

  await expectToSee('$10.00');
  await expectToSee(/from 3 sale reports/);
});

it('refuses a sixth report on an album', async () => {
  const sale = { condition: 'NM', price: '9.00', currency: 'USD', soldOn: today() };
  await Promise.all(
    times(LIMITS.saleReportsPerAlbum, (index) =>
      reportSale(member, { id: `${rare.id}_${index + 1}`, albumId: rare.id }, sale),
    ),
  );

  await reportPrice('10');

  await expectToSee(/You can report 5 sales of an album/);
});

it('shows one’s copies on the album', async () => {
  await tap('Disc', 'Open Disc');

  await expectToSee('Your copies');
  await expectToSee('CD · Near Mint');
});

it('brings a removed copy back with Undo', async () => {
  await tap('Valued', 'Remove from shelf');
  await expectTotal('–');

  await tap('Undo');

  await expectTotal('$30.00');
});

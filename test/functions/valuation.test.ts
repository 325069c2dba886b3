import { getMySaleReports, reportSale, valueRecords } from '@cratefold/api';
import { paths, toDay, today } from '@cratefold/contracts';
import { subMonths } from 'date-fns';
import times from 'lodash/times';

import { updateRates } from '../../apps/functions/src/valuation';
import { fetchEcbRates } from '../../apps/functions/src/valuation/ecb-rates';
import { createAlbum, createSales } from '../support/builders';
import { createMember } from '../support/clients';
import { ratesXml } from '../support/rates';
import { serve } from '../support/serve';
import { db, read, services } from '../support/server';

let member, album;
beforeEach(async () => {
  [member, album] = await Promise.all([createMember(), createAlbum(), updateRates(services)]);
});

const valueIn = (currency) =>
  valueRecords(member, { currency, records: [{ albumId: album.id, condition: 'NM' }] });

it('answers with a value and a count, and nothing about the reporters', async () => {
  await createSales(album, ['20', '30', '40']);

  expect(await valueIn('USD')).toEqual([{ value: '30.00', reportCount: 3 }]);
});

it('converts at the stored rate', async () => {
  await createSales(album, ['20', '30', '40']);

  expect(await valueIn('EUR')).toMatchObject([{ value: '24.00' }]);
});

it('uses the last 24 months alone', async () => {
  await createSales(album, ['20', '30', '40'], { soldOn: toDay(subMonths(new Date(), 23)) });
  await createSales(album, ['900', '900'], { soldOn: toDay(subMonths(new Date(), 25)) });

  expect(await valueIn('USD')).toEqual([{ value: '30.00', reportCount: 3 }]);
});

it('answers for each record of a shelf longer than one query, in order', async () => {
  await createSales(album, ['20', '30', '40']);
  const records = [...times(40, (index) => `unsold${index}`), album.id].map((albumId) => ({
    albumId,
    condition: 'VG',
  }));

  expect(await valueRecords(member, { currency: 'USD', records })).toEqual([
    ...Array(40).fill(null),
    { value: '18.00', reportCount: 3 },
  ]);
});

it('files a sale once when it is sent again after a lost reply', async () => {
  const file = () =>
    reportSale(
      member,
      { id: `${album.id}_1`, albumId: album.id },
      { condition: 'NM', price: '9.00', currency: 'USD', soldOn: today() },
    );

  await file();
  await file();

  expect(await getMySaleReports(member, album.id)).toHaveLength(1);
});

describe('the daily rates', () => {
  async function updateFrom(body, status = 200) {
    const url = await serve((_, response) => response.writeHead(status).end(body));
    return updateRates({ db, fetchRates: () => fetchEcbRates(url) });
  }

  it('are stored as decimal text', async () => {
    await updateFrom(ratesXml('1.10'));

    expect(await read(paths.exchangeRates)).toEqual({
      date: '2026-01-02',
      perEuro: { USD: '1.10' },
    });
  });

  it.each([
    ['an error', ratesXml('9'), 503],
    ['a web page', '<html><body>Maintenance</body></html>', 200],
    ['a reply that is cut short', ratesXml('9').slice(0, -30), 200],
    ['a rate that is no number', ratesXml('N/A'), 200],
    ['a rate of zero', ratesXml('0'), 200],
  ])('stay as they were after %s', async (_, body, status) => {
    await expect(updateFrom(body, status)).rejects.toThrow();

    expect(await read(paths.exchangeRates)).toMatchObject({ perEuro: { USD: '1.25' } });
  });
});

import { barcodeKey } from '../barcode';

it('gives the UPC-A, EAN-13 and 14-digit forms of a code one key', () => {
  const keys = ['720642442517', '0720642442517', '00720642442517'].map(barcodeKey);
  expect(keys).toEqual(Array(3).fill('00720642442517'));
});

it('ignores the spaces and dashes printed on a sleeve', () => {
  expect(barcodeKey(' 7 2064-24425–1 7 ')).toBe('00720642442517');
});

it.each(['', '1234567', '123456789012345', 'DGC-24425000', '000000000000'])(
  'finds no barcode in "%s"',
  (printed) => {
    expect(barcodeKey(printed)).toBeNull();
  },
);

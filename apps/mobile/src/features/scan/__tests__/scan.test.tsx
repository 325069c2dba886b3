import { screen } from '@testing-library/react-native';
import { createAlbum } from '@test/builders';
import { createMember } from '@test/clients';
import { expectNotToSee, expectToSee, launch, scan, tap, type } from '@test/phone';

let phone;

beforeAll(() => createAlbum({ title: 'Nevermind', barcode: '720642442517' }));
beforeEach(async () => {
  phone = await launch(await createMember());
  await tap('Search');
});

it('opens a known album with Own it ready and the barcode in the notes', async () => {
  await tap('Scan a barcode');

  await scan('0720642442517');

  expect(await screen.findByLabelText('Pressing notes')).toHaveDisplayValue(
    'Barcode 0720642442517',
  );
});

it('takes the first code alone when the camera reports several at once', async () => {
  await tap('Scan a barcode');
  const { onRead } = (await screen.findByLabelText('Camera')).props;

  ['720642442517', '9999999999994'].forEach(onRead);

  await expectToSee('Add to shelf');
});

it('stops the camera when the screen is left', async () => {
  await tap('Scan a barcode');
  await screen.findByLabelText('Camera');

  await tap('Back');

  expect(screen.queryByLabelText('Camera', { includeHiddenElements: true })).toBeNull();
});

it('says "can’t look this up" offline, and never "unknown"', async () => {
  await tap('Scan a barcode');
  phone.loseSignal();

  await scan('720642442517');

  await expectToSee('Can’t look this up');
  await expectNotToSee('Unknown barcode');
});

it('explains a denied camera, and takes the barcode as printed', async () => {
  phone.camera.requestAccess.mockResolvedValue(false);
  await tap('Scan a barcode');
  await expectToSee('Cratefold can’t use the camera');

  await type('Enter barcode', '7 2064-24425-1 7');
  await tap('Look up');

  await expectToSee('Add to shelf');
});

it('starts the camera once it has been allowed in the phone’s settings', async () => {
  phone.camera.requestAccess.mockResolvedValueOnce(false);

  await tap('Scan a barcode', 'Try again');

  expect(await screen.findByLabelText('Camera')).toBeOnTheScreen();
});

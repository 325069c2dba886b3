import { signIn } from '@cratefold/api';
import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteApp } from 'firebase/app';
import { Image } from 'react-native-compressor';
import { createMember } from '@test/clients';
import { expectToSee, storedOnPhone } from '@test/phone';

import { App } from '@/App';

import { connectToEmulators } from '../../../../../dev/emulators';
import { createProductionServices } from '../createProductionServices';

// It throws on import without a native build.
jest.mock('react-native-compressor', () => ({ Image: { compress: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let services;

beforeEach(() => {
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'demo-cratefold';
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'any';
});
afterEach(() => services && deleteApp(services.client.db.app));

/** The real services, pointed at the emulators before they send anything. */
function start() {
  services = createProductionServices();
  connectToEmulators(services.client);
  return services;
}

it('stops with the name of a missing setting', () => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = '';

  expect(createProductionServices).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY is not set');
});

it('serves photos from the project’s own Functions', () => {
  expect(start().media.url('key')).toBe(
    'https://us-central1-demo-cratefold.cloudfunctions.net/media/key',
  );
});

it('keeps the sign-in on the device, so that it survives a restart', async () => {
  const { client } = start();

  await signIn(client, await createMember());

  expect(await storedOnPhone()).toContain(client.auth.currentUser.refreshToken);
});

it('runs the app', async () => {
  await signIn(start().client, await createMember());

  render(<App services={services} />);

  await expectToSee('Follow people to see their reviews');
});

it('reads EAN and UPC codes with the camera', () => {
  const { camera } = start();
  const onRead = jest.fn();
  render(<camera.View onRead={onRead} />);

  const { barcodeScannerSettings, onBarcodeScanned } = screen.UNSAFE_getByType(CameraView).props;
  onBarcodeScanned({ data: '720642442517' });

  expect(barcodeScannerSettings.barcodeTypes).toEqual(expect.arrayContaining(['ean13', 'upc_a']));
  expect(onRead).toHaveBeenCalledWith('720642442517');
});

it('gives a picked date as the local day, late in the evening too', () => {
  const { DatePicker } = start();
  const onChange = jest.fn();
  render(<DatePicker title="Day" value="2020-01-01" onChange={onChange} onClose={() => {}} />);

  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    new Date(2020, 1, 29, 23, 59),
  );

  expect(onChange).toHaveBeenCalledWith('2020-02-29');
});

it('resizes a photo to 1,200 px and leaves no copy once the files are removed', async () => {
  const [picked, resized] = ['picked.heic', 'resized.jpg'].map(
    (name) => new File(Paths.cache, name),
  );
  picked.write('large');
  resized.write('ok');
  Image.compress.mockResolvedValue(resized.uri);

  const photo = await start().resizePhoto(picked.uri);
  services.files.removeAll();

  expect(Image.compress).toHaveBeenCalledWith(
    picked.uri,
    expect.objectContaining({ maxWidth: 1200, maxHeight: 1200 }),
  );
  expect([photo.bytes.length, picked.exists, new File(photo.uri).exists]).toEqual([
    2,
    false,
    false,
  ]);
});

it('shares an export as a file, and removes it with the rest', async () => {
  await start().files.shareJson('export.json', '{}');
  const shared = new File(shareAsync.mock.lastCall[0]);
  expect(await shared.text()).toBe('{}');

  services.files.removeAll();

  expect(shared.exists).toBe(false);
});

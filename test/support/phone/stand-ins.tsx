import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import { TextInput, View } from 'react-native';

import { FakeMediaStore } from '../../../dev/FakeMediaStore';

export function answerPhotoAccess(status: 'granted' | 'denied') {
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({
    status,
    granted: status === 'granted',
  });
}

/** The parts of a phone that a test does not have. */
export function createStandIns() {
  answerPhotoAccess('granted');
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file://photo.jpg' }] });
  Object.assign(Image, { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() });

  return {
    functionsUrl: 'https://example.com',
    media: new FakeMediaStore(),
    resizePhoto: async (uri) => ({ uri, bytes: new Uint8Array(8), mime: 'image/jpeg' }),
    DatePicker: ({ onChange }) => <TextInput aria-label="Date" onChangeText={onChange} />,
    camera: {
      requestAccess: jest.fn().mockResolvedValue(true),
      View: (props) => <View aria-label="Camera" {...props} />,
    },
    files: { shareJson: jest.fn(), removeAll: jest.fn() },
  };
}

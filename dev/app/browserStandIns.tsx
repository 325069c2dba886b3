import { today } from '@cratefold/contracts';
import { Button, Sheet } from '@cratefold/ui';
import { StyleSheet, View } from 'react-native';
import type { Services } from '@/services/services';

/** The barcode of Nevermind in the sample data. */
const SAMPLE_BARCODE = '0720642442517';

/** For the parts that draw nothing in a browser, or would load code from the internet there. */
export const browserStandIns: Pick<Services, 'DatePicker' | 'camera' | 'files'> = {
  DatePicker: ({ title, value, onChange, onClose }) => (
    <Sheet title={title} onClose={onClose}>
      <input
        type="date"
        aria-label={title}
        defaultValue={value}
        max={today()}
        onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
        style={{ padding: 12, fontSize: 17, colorScheme: 'dark' }}
      />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  ),

  camera: {
    requestAccess: async () => true,
    View: ({ onRead }) => (
      <View style={styles.camera}>
        <Button tone="ghost" label="Pretend to scan" onPress={() => onRead(SAMPLE_BARCODE)} />
      </View>
    ),
  },

  files: {
    async shareJson(fileName, json) {
      const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
    },
    // A download belongs to the browser, so there is nothing to remove.
    removeAll: () => undefined,
  },
};

const styles = StyleSheet.create({
  camera: { position: 'absolute' },
});

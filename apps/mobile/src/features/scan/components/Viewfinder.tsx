import { colors, radii } from '@cratefold/theme';
import { Button, EmptyState, Text } from '@cratefold/ui';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { useServices } from '@/services/services';

/** Reports one barcode, however many frames it is seen in. The camera stops when the screen is left. */
export function Viewfinder({ onRead }: { onRead: (barcode: string) => void }): ReactElement {
  const { camera } = useServices();
  const isFocused = useIsFocused();
  const hasRead = useRef(false);
  const access = useQuery({
    queryKey: ['cameraAccess'],
    queryFn: camera.requestAccess,
    networkMode: 'always',
    gcTime: 0,
  });

  function readOnce(barcode: string): void {
    if (hasRead.current) return;
    hasRead.current = true;
    onRead(barcode);
  }

  if (access.data === false || access.isError) {
    return (
      <EmptyState
        icon="videocam-off-outline"
        title="Cratefold can’t use the camera"
        message="Allow it in your phone’s settings to scan, or type the digits under the barcode."
        action={{
          label: 'Open settings',
          tone: 'secondary',
          onPress: () => Linking.openSettings(),
        }}
      >
        <Button tone="ghost" label="Try again" onPress={() => access.refetch()} />
      </EmptyState>
    );
  }
  return (
    <>
      <View style={styles.window}>
        {access.data && isFocused && <camera.View onRead={readOnce} />}
        <View style={styles.guide} />
      </View>
      <Text color="secondary" centered>
        Hold the barcode inside the frame.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  window: {
    aspectRatio: 1.3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  guide: {
    width: '76%',
    height: '46%',
    pointerEvents: 'none',
    borderRadius: radii.cover,
    borderWidth: 2,
    borderColor: colors.accent,
  },
});

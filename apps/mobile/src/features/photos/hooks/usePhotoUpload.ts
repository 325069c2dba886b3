import { Refusal } from '@cratefold/api';
import { LIMITS, PHOTO_TOO_LARGE } from '@cratefold/contracts';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';

import { useServices, type Photo } from '@/services/services';

type KeyedPhoto = Photo & { key: string };

export interface PhotoUpload {
  /** Chosen on this screen. It stays on the phone until `send`. */
  chosen?: KeyedPhoto;
  choose: () => Promise<void>;
  /** Uploads the chosen photo, once, and gives its key. Undefined if none is chosen. */
  send: () => Promise<string | undefined>;
  /** Takes back a photo that was sent and is not going to be used. */
  withdraw: () => Promise<void>;
  /** From 0 to 1 while sending. */
  progress?: number;
  hasFailed: boolean;
}

export function usePhotoUpload(): PhotoUpload {
  const { media, resizePhoto } = useServices();
  const [chosen, setChosen] = useState<KeyedPhoto>();
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationFn: ({ key, bytes, mime }: KeyedPhoto) => media.put(key, bytes, mime, setProgress),
    // Trying a refused photo again is no use, so the picture that was there before stays.
    onError: (error) => error instanceof Refusal && setChosen(undefined),
  });

  async function choose(): Promise<void> {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    if (!assets?.[0]) return;
    const photo = await resizePhoto(assets[0].uri);
    if (photo.bytes.length > LIMITS.photoBytes) throw new Refusal(PHOTO_TOO_LARGE);
    upload.reset();
    setChosen({ ...photo, key: chosen?.key ?? randomUUID() });
  }

  async function send(): Promise<string | undefined> {
    setProgress(0);
    if (chosen && !upload.isSuccess) await upload.mutateAsync(chosen);
    return chosen?.key;
  }

  async function withdraw(): Promise<void> {
    // If this fails the photo is only unused: it still has its owner, and goes with their account.
    if (chosen && upload.isSuccess) await media.remove(chosen.key).catch(() => undefined);
  }

  return {
    chosen,
    choose,
    send,
    withdraw,
    progress: upload.isPending ? progress : undefined,
    hasFailed: upload.isError && chosen !== undefined,
  };
}

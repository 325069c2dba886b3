import {
  ALBUM_TYPE_NAMES,
  countOf,
  parseTracklist,
  type ManualAlbumInput,
} from '@cratefold/contracts';
import { radii } from '@cratefold/theme';
import { ChoiceField, Inline, optionsFrom } from '@cratefold/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/art/Artwork';
import { bind } from '@/components/forms/bind';
import { FormField } from '@/components/forms/FormField';
import { PhotoButton, type PhotoUpload } from '@/features/photos';
import type { Form } from '@/hooks/useForm';

export function AlbumFields({
  form,
  cover,
}: {
  form: Form<ManualAlbumInput>;
  cover: PhotoUpload;
}): ReactElement {
  const trackCount = parseTracklist(form.values.tracklist).length;
  return (
    <>
      <Inline gap="lg">
        <Artwork seed={form.values.title.trim()} uri={cover.chosen?.uri} style={styles.cover} />
        <PhotoButton label="Cover photo" upload={cover} />
      </Inline>
      <FormField form={form} name="title" label="Title" autoCapitalize="words" />
      <FormField form={form} name="artist" label="Artist" autoCapitalize="words" />
      <ChoiceField title="Type" options={optionsFrom(ALBUM_TYPE_NAMES)} {...bind(form, 'type')} />
      <FormField
        form={form}
        name="year"
        label="Release year"
        placeholder="Optional"
        inputMode="numeric"
      />
      <FormField
        form={form}
        name="barcode"
        label="Barcode"
        placeholder="Optional"
        inputMode="numeric"
      />
      <FormField
        form={form}
        name="tracklist"
        label="Tracklist"
        multiline
        placeholder={'1. First track 3:45\n2. Second track 4:10'}
        hint={
          trackCount > 0 ? countOf(trackCount, 'track') : 'One track a line. Paste it as it is.'
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  cover: { width: 88, height: 88, borderRadius: radii.cover },
});

import { updateProfile } from '@cratefold/api';
import { LIMITS, profileInput } from '@cratefold/contracts';
import { Inline, Notice } from '@cratefold/ui';
import pick from 'lodash/pick';
import type { ReactElement } from 'react';

import { bind } from '@/components/forms/bind';
import { FormField } from '@/components/forms/FormField';
import { FormScreen } from '@/components/forms/FormScreen';
import { PhotoButton, usePhotoAccess, usePhotoUpload } from '@/features/photos';
import { useForm } from '@/hooks/useForm';
import { useMember, useMyProfile } from '@/member';
import type { ScreenProps } from '@/navigation/routes';

import { FavouritesField } from '../components/FavouritesField';
import { ProfilePictures } from '../components/ProfilePictures';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { client } = useMember();
  const profile = useMyProfile();
  const photoAccess = usePhotoAccess();
  const avatar = usePhotoUpload();
  const banner = usePhotoUpload();

  const form = useForm({
    schema: profileInput,
    initialValues: pick(profile, ['displayName', 'bio', 'favouriteAlbumIds']),
    async onSubmit(values, release) {
      const avatarKey = await avatar.send();
      const bannerKey = await banner.send();
      await updateProfile(client, {
        ...values,
        ...(avatarKey && { avatarKey }),
        ...(bannerKey && { bannerKey }),
      });
      release();
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title="Edit profile"
      form={form}
      hasUnsaved={Boolean(avatar.chosen ?? banner.chosen)}
      submitLabel={avatar.hasFailed || banner.hasFailed ? 'Retry' : 'Save'}
    >
      <ProfilePictures
        profile={profile}
        avatarUri={avatar.chosen?.uri}
        bannerUri={banner.chosen?.uri}
      />
      {photoAccess.isDenied && (
        <Notice
          tone="secondary"
          text="To change your pictures, allow photo access in your phone’s settings."
        />
      )}
      <Inline>
        <PhotoButton label="Avatar" upload={avatar} />
        <PhotoButton label="Banner" upload={banner} />
      </Inline>
      <FormField form={form} name="displayName" label="Name" />
      <FormField
        form={form}
        name="bio"
        label="Bio"
        multiline
        hint={`${form.values.bio.length} / ${LIMITS.bio}`}
      />
      <FavouritesField {...bind(form, 'favouriteAlbumIds')} />
    </FormScreen>
  );
}

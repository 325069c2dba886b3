import { deleteReview, Refusal, saveReview } from '@cratefold/api';
import {
  withCommas,
  LIMITS,
  reviewInput,
  today,
  type Log,
  type Review,
} from '@cratefold/contracts';
import { ChoiceRow, MenuGroup, Notice, SwitchRow } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { AlbumHeading } from '@/components/albums/AlbumHeading';
import { bind } from '@/components/forms/bind';
import { DayRow } from '@/components/forms/DayRow';
import { DeleteRow } from '@/components/forms/DeleteRow';
import { FormField } from '@/components/forms/FormField';
import { FormScreen } from '@/components/forms/FormScreen';
import { LANGUAGE_OPTIONS } from '@/components/forms/options';
import { StarInput } from '@/components/ratings/StarInput';
import { useLogChanged, useQueueOffer } from '@/features/logs';
import { useAction } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';
import { useMember } from '@/member';
import { useAppNavigation } from '@/navigation/routes';
import { deviceLanguage } from '@/services/locale';

interface ReviewFormProps {
  albumId: string;
  log: Log | null;
  review: Review | null;
}

export function ReviewForm({ albumId, log, review }: ReviewFormProps): ReactElement {
  const { client } = useMember();
  const navigation = useAppNavigation();
  const logChanged = useLogChanged();
  const offerQueueRemoval = useQueueOffer();

  const form = useForm({
    schema: reviewInput,
    initialValues: {
      rating: log?.rating ?? null,
      listenedOn: log?.listenedOn ?? today(),
      body: review?.body ?? '',
      language: review?.language ?? deviceLanguage(),
      spoilerFree: review?.spoilerFree ?? false,
    },
    async onSubmit(input, release) {
      if (review && !input.body) throw new Refusal('Write something, or use Delete review.');
      logChanged(albumId, await saveReview(client, albumId, input));
      release();
      navigation.goBack();
      offerQueueRemoval(albumId);
    },
  });

  const deletion = useAction(async () => {
    await deleteReview(client, albumId);
    logChanged(albumId, log);
    form.release();
    navigation.goBack();
  });

  return (
    <FormScreen title="Your review" form={form}>
      <AlbumHeading albumId={albumId} />
      {review?.hidden && (
        <Notice text="A moderator has hidden this review. Editing it will not bring it back." />
      )}
      <StarInput {...bind(form, 'rating')} />
      <FormField
        form={form}
        name="body"
        label="Review"
        multiline
        placeholder="What stayed with you?"
        hint={`${withCommas(form.values.body.length)} / ${withCommas(LIMITS.reviewBody)}`}
      />
      <MenuGroup>
        <DayRow title="Listened on" {...bind(form, 'listenedOn')} />
        <ChoiceRow title="Language" options={LANGUAGE_OPTIONS} {...bind(form, 'language')} />
        <SwitchRow label="Spoiler-free" {...bind(form, 'spoilerFree')} />
      </MenuGroup>
      {review && (
        <DeleteRow
          label="Delete review"
          consequence="Its likes go with it. Your log and rating stay."
          onConfirm={deletion.run}
        />
      )}
    </FormScreen>
  );
}

import { describeError, errorCode, translateReview } from '@cratefold/api';
import {
  isSameLanguage,
  languageName,
  TRANSLATION_UNAVAILABLE,
  type Review,
} from '@cratefold/contracts';
import { Button, Notice, showToast, Stack, Text } from '@cratefold/ui';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { useMember } from '@/member';
import { useIsOnline } from '@/services/connection';
import { deviceLanguage } from '@/services/locale';

export function TranslatableText({ review }: { review: Review }): ReactElement {
  const { client } = useMember();
  const isOnline = useIsOnline();
  const language = deviceLanguage();
  const [isTranslated, setIsTranslated] = useState(false);

  const translation = useMutation({
    mutationFn: () =>
      translateReview(client, { authorId: review.userId, albumId: review.albumId, language }),
    onSuccess: () => setIsTranslated(true),
    onError: (error) => {
      const isOverLimit = errorCode(error) === 'functions/resource-exhausted';
      showToast(isOverLimit ? describeError(error) : TRANSLATION_UNAVAILABLE, { tone: 'danger' });
    },
  });

  const control =
    isOnline || translation.data ? (
      <Button
        tone="secondary"
        icon="language"
        label={isTranslated ? 'Show original' : 'Translate'}
        busy={translation.isPending}
        onPress={() => (translation.data ? setIsTranslated(!isTranslated) : translation.mutate())}
      />
    ) : (
      <Notice icon="cloud-offline-outline" text="You’re offline. Translation needs a connection." />
    );

  return (
    <Stack>
      <Text selectable>{isTranslated ? translation.data : review.body}</Text>
      {isTranslated && (
        <Text variant="small" color="secondary">
          Machine-translated from {languageName(review.language)}
        </Text>
      )}
      {!isSameLanguage(review.language, language) && !review.hidden && control}
    </Stack>
  );
}

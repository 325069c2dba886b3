import { Button, Notice } from '@cratefold/ui';
import type { ReactElement } from 'react';

export function RetryNotice({
  text,
  onRetry,
}: {
  text: string;
  onRetry: () => unknown;
}): ReactElement {
  return (
    <Notice inset tone="danger" text={text}>
      <Button tone="ghost" label="Retry" onPress={() => onRetry()} />
    </Notice>
  );
}

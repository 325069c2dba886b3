import type { ReviewFilter } from '@cratefold/contracts';
import { Chip, ChipBar, ChoiceChip, optionsFrom, type Option } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { LANGUAGE_OPTIONS, RATING_FILTERS } from '@/components/forms/options';

export const REVIEW_SORTS = optionsFrom<ReviewFilter['sort']>({
  newest: 'Newest',
  mostLiked: 'Most liked',
});

export const LANGUAGE_FILTERS: Option<string | null>[] = [
  { value: null, label: 'Any language' },
  ...LANGUAGE_OPTIONS,
];

interface ReviewFilterBarProps {
  filter: ReviewFilter;
  onChange: (filter: ReviewFilter) => void;
}

export function ReviewFilterBar({ filter, onChange }: ReviewFilterBarProps): ReactElement {
  return (
    <ChipBar>
      <ChoiceChip
        title="Sort"
        options={REVIEW_SORTS}
        value={filter.sort}
        onChange={(sort) => onChange({ ...filter, sort })}
      />
      <Chip
        text="Friends only"
        selected={filter.friendsOnly}
        onPress={() => onChange({ ...filter, friendsOnly: !filter.friendsOnly })}
      />
      <ChoiceChip
        title="Rating"
        options={RATING_FILTERS}
        value={filter.rating}
        onChange={(rating) => onChange({ ...filter, rating })}
      />
      <ChoiceChip
        title="Language"
        options={LANGUAGE_FILTERS}
        value={filter.language}
        onChange={(language) => onChange({ ...filter, language })}
      />
    </ChipBar>
  );
}

import type { ReviewFilter } from '@cratefold/contracts';
import { ChoiceRow, MenuGroup, MenuRow, Page, SwitchRow } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { BackScreen } from '@/components/BackScreen';
import { CURRENCY_OPTIONS, RATING_FILTERS } from '@/components/forms/options';
import { OfflineBanner } from '@/components/remote/OfflineBanner';
import { useExport } from '@/features/deletion';
import { LANGUAGE_FILTERS, REVIEW_SORTS } from '@/features/reviews';
import { useMyProfile, usePreferences } from '@/member';
import type { ScreenProps } from '@/navigation/routes';

import { SignOutRow } from '../components/SignOutRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { handle, role } = useMyProfile();
  const [{ reviewFilter, currency }, change] = usePreferences();
  const exporting = useExport();
  const filterBy = (changes: Partial<ReviewFilter>): void => change({ reviewFilter: changes });

  return (
    <BackScreen title="Settings">
      <OfflineBanner consequence="Settings can’t be changed just now." />
      <Page>
        {role === 'moderator' && (
          <MenuGroup>
            <MenuRow
              opens
              icon="shield-checkmark-outline"
              label="Moderation"
              onPress={() => navigation.navigate('Moderation')}
            />
          </MenuGroup>
        )}
        <MenuGroup title="Default review filter">
          <ChoiceRow
            title="Sort"
            options={REVIEW_SORTS}
            value={reviewFilter.sort}
            onChange={(sort) => filterBy({ sort })}
          />
          <ChoiceRow
            title="Rating"
            options={RATING_FILTERS}
            value={reviewFilter.rating}
            onChange={(rating) => filterBy({ rating })}
          />
          <ChoiceRow
            title="Language"
            options={LANGUAGE_FILTERS}
            value={reviewFilter.language}
            onChange={(language) => filterBy({ language })}
          />
          <SwitchRow
            label="Friends only"
            value={reviewFilter.friendsOnly}
            onChange={(friendsOnly) => filterBy({ friendsOnly })}
          />
        </MenuGroup>
        <MenuGroup title="Shelf">
          <ChoiceRow
            title="Currency"
            options={CURRENCY_OPTIONS}
            value={currency}
            onChange={(chosen) => change({ currency: chosen })}
          />
        </MenuGroup>
        <MenuGroup title={`Account · @${handle}`}>
          <MenuRow
            icon="download-outline"
            label={exporting.isRunning ? 'Preparing your file…' : 'Export my data'}
            onPress={() => exporting.isRunning || exporting.run()}
          />
          <SignOutRow />
          <MenuRow
            danger
            opens
            icon="trash-outline"
            label="Delete my account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </MenuGroup>
      </Page>
    </BackScreen>
  );
}

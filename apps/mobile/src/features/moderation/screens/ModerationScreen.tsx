import { watchOpenReports } from '@cratefold/api';
import type { Report } from '@cratefold/contracts';
import { EmptyState } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { BackScreen } from '@/components/BackScreen';
import { PagedList } from '@/components/remote/PagedList';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/member';

import { ReportCard } from '../components/ReportCard';

export function ModerationScreen(): ReactElement {
  const { client } = useMember();
  const reports = useLive<Report[]>('open', (observer) => watchOpenReports(client, observer));
  return (
    <BackScreen title="Moderation">
      <PagedList
        list={{ ...reports, loadMore: null }}
        keyOf={(report) => report.id}
        renderItem={(report) => <ReportCard key={report.id} report={report} />}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title="No open reports"
            message="New ones appear here as they come in."
          />
        }
      />
    </BackScreen>
  );
}

import {
  paths,
  type Report,
  type ReportInput,
  type ResolveReportInput,
} from '@cratefold/contracts';
import { collection, orderBy, query, where } from 'firebase/firestore';

import type { Client } from '../client';
import { call } from '../shared/call';
import { pageQuery } from '../shared/read';
import { watchAll, type Observer, type Unsubscribe } from '../shared/watch';

export function fileReport(client: Client, input: ReportInput): Promise<void> {
  return call(client, 'fileReport', input);
}

export function resolveReport(client: Client, input: ResolveReportInput): Promise<void> {
  return call(client, 'resolveReport', input);
}

/** The oldest page of open reports. It refills as they are resolved. */
export function watchOpenReports({ db }: Client, observer: Observer<Report[]>): Unsubscribe {
  const open = query(
    collection(db, paths.reports),
    where('state', '==', 'open'),
    orderBy('createdAt'),
  );
  return watchAll(pageQuery(open, null), observer);
}

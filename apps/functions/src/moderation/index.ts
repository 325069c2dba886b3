import { reportInput, resolveReportInput } from '@cratefold/contracts';

import type { Services } from '../services';
import { memberCallable } from '../shared/callable';
import type { FunctionsByName } from '../shared/runtime';
import { fileReport } from './file-report';
import { resolveReport } from './resolve-report';

export function moderationFunctions(services: Services): FunctionsByName {
  const { db } = services;
  return {
    fileReport: memberCallable(services, reportInput, (input, member) =>
      fileReport(db, member.id, input),
    ),
    resolveReport: memberCallable(services, resolveReportInput, (input, member) =>
      resolveReport(db, member, input),
    ),
  };
}

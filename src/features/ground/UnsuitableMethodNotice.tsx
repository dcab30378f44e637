import type { ReactNode } from 'react';

import { ProhibitionIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import type { AccessMethod } from '@/domain/catalogue-types';
import { formatFinding } from '@/domain/format';
import { evaluateMethod } from '@/domain/ranking';
import type { JobRecord } from '@/domain/record-types';

/** Keeps a Go for the ground from reading as a Go for a method that another rule refuses. */
export function UnsuitableMethodNotice({
  record,
  method,
}: {
  record: JobRecord;
  method: AccessMethod;
}): ReactNode {
  const finding = evaluateMethod(method, record).findings.find(
    ({ flag, rule }) => flag === 'NotSuitable' && rule !== 'ground',
  );
  if (!finding) return null;
  return (
    <Notice
      tone="danger"
      icon={ProhibitionIcon}
      message={`Not for this job, whatever the ground. ${formatFinding(finding)}`}
    />
  );
}

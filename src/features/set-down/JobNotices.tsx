import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RowsCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import {
  ChecklistIcon,
  ChevronRightIcon,
  LockIcon,
  ProhibitionIcon,
  WarningIcon,
} from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ACCESS_METHODS, getChecklist, getMethod } from '@/domain/catalogue';
import { listSiteWarnings } from '@/domain/hazard-rules';
import { hasFailedAnswer } from '@/domain/inspection-validity';
import type { InspectionDraft, JobRecord } from '@/domain/record-types';
import { getInspectionRoute } from '@/lib/routes';

function UnfinishedInspectionNotice({ draft }: { draft: InspectionDraft }): ReactNode {
  const { jobId, methodId } = draft;
  const method = getMethod(ACCESS_METHODS, methodId);
  const answerCount = Object.keys(draft.values).length;
  if (answerCount === 0) return null;
  const hasFail = hasFailedAnswer(draft);
  return (
    <RowsCard>
      <ListRow
        leading={
          <Icon
            icon={hasFail ? ProhibitionIcon : ChecklistIcon}
            tone={hasFail ? 'danger' : 'accent'}
          />
        }
        title={hasFail ? 'Do not use: an item failed' : 'Inspection not finished'}
        description={`${method.name}: ${answerCount} of ${getChecklist(method.class).length} answered.`}
        trailingIcon={ChevronRightIcon}
        onPress={() => router.navigate(getInspectionRoute({ jobId, methodId }))}
      />
    </RowsCard>
  );
}

export function JobNotices({ record }: { record: JobRecord }): ReactNode {
  return (
    <>
      {listSiteWarnings(record.job).map((warning) => (
        <Notice key={warning} tone="check" icon={WarningIcon} message={warning} />
      ))}
      {record.job.status === 'Tagged' && (
        <Notice
          tone="accent"
          icon={LockIcon}
          message="This job is tagged and read-only. Open its tag to duplicate or re-inspect it."
        />
      )}
      {record.inspectionDrafts.map((draft) => (
        <UnfinishedInspectionNotice key={draft.methodId} draft={draft} />
      ))}
    </>
  );
}

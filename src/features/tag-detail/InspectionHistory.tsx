import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RowsCard } from '@/components/ui/Card';
import { ChevronRightIcon, ProhibitionIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { ACCESS_METHODS, getMethod } from '@/domain/catalogue';
import { joinParts } from '@/domain/format';
import { formatDateTime } from '@/domain/format-date';
import { formatFailedAnswer } from '@/domain/format-summary';
import { formatInspectionResult } from '@/domain/inspection';
import type { JobRecord } from '@/domain/record-types';
import { listReinspectionFailures } from '@/domain/reinspection';
import { getInspectionResultRoute } from '@/lib/routes';

export function InspectionHistory({ record }: { record: JobRecord }): ReactNode {
  const { job, inspections, tag } = record;
  if (inspections.length === 0) return null;
  const laterFailures = tag ? listReinspectionFailures(tag) : [];
  return (
    <Section title="Inspections">
      {laterFailures.length > 0 && (
        <Notice
          tone="danger"
          icon={ProhibitionIcon}
          title="Failed its re-inspection"
          message={laterFailures.map(formatFailedAnswer).join('\n')}
        />
      )}
      <RowsCard>
        {[...inspections].reverse().map((inspection) => (
          <ListRow
            key={inspection.id}
            title={formatInspectionResult(inspection)}
            description={joinParts([
              getMethod(ACCESS_METHODS, inspection.methodId).name,
              formatDateTime(inspection.startedAt),
            ])}
            trailingIcon={ChevronRightIcon}
            onPress={() =>
              router.navigate(
                getInspectionResultRoute({ jobId: job.id, inspectionId: inspection.id }),
              )
            }
          />
        ))}
      </RowsCard>
    </Section>
  );
}

import type { ReactNode } from 'react';

import { InfoIcon, ProhibitionIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { isReachableFromGround } from '@/domain/geometry';
import { getNoMethodAdvice } from '@/domain/no-method-advice';
import type { Job } from '@/domain/record-types';
import type { Verdict } from '@/domain/verdict-types';

export function RankingAdvice({ job, verdicts }: { job: Job; verdicts: Verdict[] }): ReactNode {
  const advice = getNoMethodAdvice(job, verdicts);
  return (
    <>
      {advice && (
        <Notice
          tone="danger"
          icon={ProhibitionIcon}
          title="No method suits this job"
          message={`${advice.cause} ${advice.remedy}`}
        />
      )}
      {isReachableFromGround(job.height_m) && (
        <Notice tone="muted" icon={InfoIcon} message="Can you do this from the ground?" />
      )}
    </>
  );
}

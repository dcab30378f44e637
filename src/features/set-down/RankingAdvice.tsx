import type { ReactNode } from 'react';

import { InfoIcon, ProhibitionIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { isReachableFromGround } from '@/domain/geometry';
import { getNoMethodAdvice } from '@/domain/no-method-advice';
import type { AppState } from '@/state/app-state';
import { useAppState } from '@/state/hooks/use-app-store';

import { selectRankedHeight, selectRankedJob, selectVerdicts } from './ranking-selectors';

function selectNoMethodMessage(state: AppState): string | null {
  const advice = getNoMethodAdvice(selectRankedJob(state), selectVerdicts(state));
  return advice && `${advice.cause} ${advice.remedy}`;
}

export function RankingAdvice(): ReactNode {
  const noMethodMessage = useAppState(selectNoMethodMessage);
  const isWithinGroundReach = useAppState((state) =>
    isReachableFromGround(selectRankedHeight(state)),
  );
  return (
    <>
      {noMethodMessage !== null && (
        <Notice
          tone="danger"
          icon={ProhibitionIcon}
          title="No method suits this job"
          message={noMethodMessage}
        />
      )}
      {isWithinGroundReach && (
        <Notice tone="muted" icon={InfoIcon} message="Can you do this from the ground?" />
      )}
    </>
  );
}

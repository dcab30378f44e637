import { useEffect, useRef, type ReactNode } from 'react';

import { Screen, type ScreenScrollView } from '@/components/ui/Screen';
import { useAppState } from '@/state/hooks/use-app-store';

import { JobHeader } from './JobHeader';
import { JobNotices } from './JobNotices';
import { NextStepBar } from './NextStepBar';
import { NoJobScreen } from './NoJobScreen';
import { Ranking } from './Ranking';
import { TaggedBar } from './TaggedBar';

export function SetDownScreen(): ReactNode {
  const record = useAppState((state) => state.activeRecord);
  const scrollRef = useRef<ScreenScrollView>(null);

  const jobId = record?.job.id;
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [jobId]);

  if (record === null) return <NoJobScreen />;
  const { chosenMethodId } = record.job;
  return (
    <Screen
      scrollRef={scrollRef}
      header={<JobHeader job={record.job} />}
      footer={
        record.tag ? (
          <TaggedBar tag={record.tag} />
        ) : (
          chosenMethodId && <NextStepBar record={record} methodId={chosenMethodId} />
        )
      }
    >
      <JobNotices record={record} />
      <Ranking jobId={record.job.id} />
    </Screen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactNode } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';

import { DeferredContent } from '@/components/ui/DeferredContent';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { InfoIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import type { ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Job, JobInput } from '@/domain/record-types';
import { navigateBack, navigateToTab } from '@/lib/navigation';
import { ROUTES } from '@/lib/routes';
import { useActions, useAppState } from '@/state/hooks/use-app-store';

import { ClientFields } from './ClientFields';
import { HeightField } from './HeightField';
import {
  getExistingJobValues,
  getNewJobValues,
  jobFormSchema,
  type JobFormValues,
} from './job-form-schema';
import { HazardFields, LocationField } from './SiteFields';
import { SurfaceField } from './SurfaceField';
import { DutyField, TaskField } from './WorkFields';

/** `job` is null for a new job. */
export function JobForm({ job }: { job: Job | null }): ReactNode {
  const { createJob, updateJob } = useActions();
  const defaultTaskKind = useAppState((state) => state.settings.defaultTaskKind);
  const scrollRef = useRef<ScreenScrollView>(null);
  const form = useForm<JobFormValues, unknown, JobInput>({
    resolver: zodResolver(jobFormSchema),
    defaultValues: job ? getExistingJobValues(job) : getNewJobValues(defaultTaskKind),
    mode: 'onTouched',
  });
  const { control } = form;

  /** The form focuses an invalid text field itself, but a missing choice needs a scroll. */
  function scrollToError(errors: FieldErrors<JobFormValues>): void {
    if (errors.siteLabel ?? errors.height_m ?? errors.duty) scrollRef.current?.scrollTo({ y: 0 });
    else scrollRef.current?.scrollToEnd();
  }

  return (
    <FormScreen
      form={form}
      header={<ScreenHeader exit="close" title={job ? 'Edit job' : 'New job'} />}
      scrollRef={scrollRef}
      onSave={(input) => (job ? updateJob(job.id, input) : createJob(input))}
      onSaved={job ? navigateBack : () => navigateToTab(ROUTES.setDown)}
      onInvalid={scrollToError}
    >
      {job?.status === 'Ready' && (
        <Notice
          tone="accent"
          icon={InfoIcon}
          message="This job is Ready. A change to the work or the site returns it to Draft."
        />
      )}
      <FormTextField
        control={control}
        name="siteLabel"
        label="Site label"
        placeholder="Where is the work?"
        autoFocus={job === null}
      />
      <HeightField control={control} />
      <DutyField control={control} />
      <TaskField control={control} />
      <LocationField control={control} />
      <HazardFields control={control} />
      <DeferredContent>
        <SurfaceField control={control} />
        <ClientFields control={control} />
      </DeferredContent>
    </FormScreen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { MAX_LABEL_LENGTH } from '@/domain/text-input';
import { createOptionalTextSchema } from '@/lib/form-schema';
import { useActions, useAppState } from '@/state/hooks/use-app-store';

const textSchema = createOptionalTextSchema(MAX_LABEL_LENGTH);
const inspectorSchema = z.object({ name: textSchema, position: textSchema, company: textSchema });

export function InspectorScreen(): ReactNode {
  const { saveSettings } = useActions();
  const savedInspector = useAppState((state) => state.settings.inspector);
  const form = useForm({ resolver: zodResolver(inspectorSchema), defaultValues: savedInspector });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      header={<ScreenHeader exit="back" title="Inspector" />}
      onSave={(inspector) => saveSettings({ inspector })}
    >
      <Text tone="body">
        Each inspection from now on keeps a copy of these, and its tag prints them.
      </Text>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormTextField control={control} name="position" label="Position" />
      <FormTextField control={control} name="company" label="Company" autoCapitalize="words" />
    </FormScreen>
  );
}

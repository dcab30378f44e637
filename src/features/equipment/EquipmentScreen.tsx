import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/DialogHost';
import { FormScreen } from '@/components/ui/FormScreen';
import { InfoIcon, UndoIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { UnknownRoute } from '@/components/UnknownRoute';
import { ACCESS_METHODS, getMethod, isMethodId } from '@/domain/catalogue';
import type { AccessMethod } from '@/domain/catalogue-types';
import { useCommand } from '@/lib/use-command';
import { useActions, useAppState } from '@/state/hooks/use-app-store';

import { createEquipmentSchema, getEquipmentValues } from './equipment-form-schema';
import { EquipmentFields } from './EquipmentFields';

const CONSEQUENCE = 'Untagged jobs on this method will need a new inspection. No tag changes.';

function EquipmentForm({ typical }: { typical: AccessMethod }): ReactNode {
  const { saveEquipment } = useActions();
  const requestConfirmation = useConfirm();
  const savedEquipment = useAppState(
    (state) =>
      state.equipmentRecords.find(({ methodId }) => methodId === typical.id)?.equipment ?? null,
  );
  const form = useForm({
    resolver: zodResolver(createEquipmentSchema(typical)),
    defaultValues: getEquipmentValues(savedEquipment),
  });

  const resetCommand = useCommand(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Go back to typical figures?',
      message: CONSEQUENCE,
      confirmLabel: 'Reset',
      confirmVariant: 'danger',
    });
    if (!isConfirmed) return;
    await saveEquipment(typical.id, null);
    form.reset(getEquipmentValues(null));
  });

  return (
    <FormScreen
      form={form}
      header={
        <ScreenHeader
          exit="back"
          title={typical.name}
          subtitle={savedEquipment ? 'Your equipment' : 'Using typical figures'}
        />
      }
      onSave={(equipment) => saveEquipment(typical.id, equipment)}
    >
      <Notice
        tone="accent"
        icon={InfoIcon}
        message={`Copy these from the plate or the manual. ${CONSEQUENCE}`}
      />
      <EquipmentFields control={form.control} typical={typical} />
      {savedEquipment && (
        <Button icon={UndoIcon} label="Reset to typical" onPress={resetCommand.run} />
      )}
    </FormScreen>
  );
}

export function EquipmentScreen(): ReactNode {
  const { methodId } = useLocalSearchParams();
  if (!isMethodId(methodId)) return <UnknownRoute />;
  return <EquipmentForm key={methodId} typical={getMethod(ACCESS_METHODS, methodId)} />;
}

import { useCallback, type ReactNode } from 'react';

import { Field } from '@/components/ui/Field';
import { ProhibitionIcon, WarningIcon } from '@/components/ui/icons';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import type { AccessMethod, MethodId } from '@/domain/catalogue-types';
import {
  compactEquipmentId,
  findUnresolvedFailure,
  type EquipmentResult,
} from '@/domain/equipment-history';
import { joinParts } from '@/domain/format';
import { formatDateTime } from '@/domain/format-date';
import { formatFailedAnswer } from '@/domain/format-summary';
import { MAX_EQUIPMENT_ID_LENGTH } from '@/domain/text-input';
import { useAppStore } from '@/state/hooks/use-app-store';
import { useInitialQuery } from '@/state/hooks/use-query';

/** How many of the newest jobs that mention the ID are read. */
const HISTORY_JOB_COUNT = 20;

function useUnresolvedFailure(methodId: MethodId, equipmentId: string): EquipmentResult | null {
  const { queries } = useAppStore();
  const searchText = compactEquipmentId(equipmentId);
  const query = useInitialQuery(
    useCallback(async () => {
      if (searchText === '') return null;
      const filter = { searchText, status: null, inDateAt: null };
      const { items } = await queries.listJobs({ filter, cursor: null, limit: HISTORY_JOB_COUNT });
      const records = items.map(({ record }) => record);
      return findUnresolvedFailure(records, { methodId, equipmentId: searchText });
    }, [queries, methodId, searchText]),
  );
  return query.data ?? null;
}

interface EquipmentIdFieldProps {
  method: AccessMethod;
  value: string;
  onChange: (value: string) => void;
}

export function EquipmentIdField({ method, value, onChange }: EquipmentIdFieldProps): ReactNode {
  const failure = useUnresolvedFailure(method.id, value);
  const ownId = method.ownEquipment?.equipmentId ?? '';
  const isOtherEquipment =
    ownId !== '' && value !== '' && compactEquipmentId(value) !== compactEquipmentId(ownId);

  return (
    <Field label="Equipment ID (optional)">
      <Input
        label="Equipment ID"
        placeholder="Serial or fleet number"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_EQUIPMENT_ID_LENGTH}
        value={value}
        onChangeText={onChange}
      />
      {failure && (
        <Notice
          tone="danger"
          icon={ProhibitionIcon}
          title="It failed its last inspection"
          message={[
            joinParts([failure.job.siteLabel, formatDateTime(failure.recordedAt)]),
            ...failure.failedAnswers.map(formatFailedAnswer),
            'Pass it only if this has been put right.',
          ].join('\n')}
        />
      )}
      {isOtherEquipment && (
        <Notice
          tone="check"
          icon={WarningIcon}
          message={`This job uses the figures of ${ownId}. If this is another model, change them in My equipment first.`}
        />
      )}
    </Field>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FigureRow } from '@/components/ui/FigureRow';
import { formatNumber } from '@/domain/format';
import type { RestoreSummary } from '@/state/backup/restore-changes';

export function RestoreCounts({ summary }: { summary: RestoreSummary }): ReactNode {
  const counts = Object.entries({
    'Jobs added': summary.addedJobCount,
    'Jobs updated': summary.updatedJobCount,
    'Jobs back to Draft': summary.demotedJobCount,
    'Photos added': summary.restoredPhotoCount,
    'Equipment added': summary.addedEquipmentCount,
    'Settings added': summary.addedSettingCount,
  });
  return (
    <View>
      {counts.map(
        ([label, count]) =>
          count > 0 && <FigureRow key={label} label={label} value={formatNumber(count)} />,
      )}
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatFinding } from '@/domain/format';
import type { Finding } from '@/domain/verdict-types';

import { FLAG_STYLES } from './flag-styles';
import { Notice } from './ui/Notice';

export function FindingList({ findings }: { findings: Finding[] }): ReactNode {
  if (findings.length === 0) return null;
  return (
    <View className="gap-2">
      {findings.map((finding) => {
        const { tone, icon } = FLAG_STYLES[finding.flag];
        return (
          <Notice key={finding.reason} tone={tone} icon={icon} message={formatFinding(finding)} />
        );
      })}
    </View>
  );
}

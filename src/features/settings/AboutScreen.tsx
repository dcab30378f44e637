import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { DISCLAIMER, TYPICAL_FIGURES_NOTICE } from '@/domain/labels';
import { usePalette } from '@/theme/ThemeProvider';

import Mark from '../../../assets/mark.svg';
import packageManifest from '../../../package.json';

const TOPICS = [
  {
    title: DISCLAIMER,
    text: 'Footing helps you choose access equipment and record its checks. It does not replace training, a risk assessment or the maker’s manual, and its records are not a certificate.',
  },
  {
    title: TYPICAL_FIGURES_NOTICE,
    text: 'Heights and loads are typical for each class, not one maker’s. Enter your own under My equipment. Ground figures are a guide: drains, cellars and backfill can be far weaker than the surface looks.',
  },
  {
    title: 'Your records stay on this phone.',
    text: 'There is no account, and Footing never uses the network. Make a backup now and then, and keep it somewhere else.',
  },
];

export function AboutScreen(): ReactNode {
  const palette = usePalette();
  return (
    <Screen header={<ScreenHeader exit="back" title="About and safety" />}>
      <View className="items-center gap-1 pb-3">
        <Mark aria-hidden width={64} height={64} color={palette.accent} />
        <Text variant="title">Footing</Text>
        <Text variant="mono" tone="muted">
          Version {packageManifest.version}
        </Text>
      </View>
      {TOPICS.map(({ title, text }) => (
        <Card key={title} className="gap-1 p-3.5">
          <Text variant="strong">{title}</Text>
          <Text variant="small" tone="body">
            {text}
          </Text>
        </Card>
      ))}
      <Text variant="small" tone="muted" className="text-center">
        Geist fonts: SIL Open Font License.{'\n'}Iconoir icons: MIT License.
      </Text>
    </Screen>
  );
}

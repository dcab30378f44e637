import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EquipmentIcon } from '@/components/equipment/EquipmentIcon';
import { FLAG_STYLES } from '@/components/flag-styles';
import { EditIcon } from '@/components/ui/icons';
import { DISCLAIMER } from '@/domain/labels';
import { BANNER_COLORS } from '@/theme/tokens';

import type { CardModel } from './card-model';
import type { CardTheme } from './card-theme';
import { CardText } from './CardText';

interface CardProps {
  model: CardModel;
  theme: CardTheme;
}

const STATE_STYLES = { ...FLAG_STYLES, Draft: { label: 'Draft', icon: EditIcon } };

function Banner({ model, theme }: CardProps): ReactNode {
  const { scale, styles } = theme;
  const { fill, text: color } = BANNER_COLORS[model.state];
  const { label, icon: StateIcon } = STATE_STYLES[model.state];
  const textProps = { theme, color };
  return (
    <View testID="card-banner" style={[styles.banner, { backgroundColor: fill }]}>
      <View style={[styles.spread, { flexWrap: 'wrap' }]}>
        <CardText {...textProps} variant="caption">
          Access tag
        </CardText>
        <CardText {...textProps} variant="caption">
          {model.reference}
        </CardText>
      </View>
      <View style={styles.spread}>
        <View style={{ flex: 1 }}>
          <View style={[styles.spread, { justifyContent: 'flex-start' }]}>
            <StateIcon
              aria-hidden
              width={28 * scale}
              height={28 * scale}
              color={color}
              strokeWidth={2.2}
            />
            <CardText {...textProps} variant="state">
              {label}
            </CardText>
          </View>
          <CardText {...textProps} variant="heading">
            {model.method?.name ?? 'No method yet'}
          </CardText>
        </View>
        {model.method && (
          <EquipmentIcon methodId={model.method.id} size={48 * scale} color={color} />
        )}
      </View>
      {model.stateDetail !== '' && (
        <CardText {...textProps} variant="secondary">
          {model.stateDetail}
        </CardText>
      )}
    </View>
  );
}

function OpenPoints({ model, theme }: CardProps): ReactNode {
  const iconSize = 16 * theme.scale;
  return model.openPoints.map(({ flag, text }) => {
    const { tone, icon: FlagIcon } = FLAG_STYLES[flag];
    return (
      <View key={text} style={theme.styles.point}>
        <View>
          <FlagIcon
            aria-hidden
            width={iconSize}
            height={iconSize}
            color={theme.palette[tone]}
            strokeWidth={2}
          />
        </View>
        <CardText theme={theme} variant="note">
          {text}
        </CardText>
      </View>
    );
  });
}

/** `children` are shown between the rows and the disclaimer. */
export function TagCard({
  model,
  theme,
  children,
}: CardProps & { children?: ReactNode }): ReactNode {
  const { styles } = theme;
  return (
    <View>
      <Banner model={model} theme={theme} />
      <View style={styles.body}>
        <View>
          <CardText theme={theme} variant="title">
            {model.siteLabel}
          </CardText>
          <CardText theme={theme} variant="secondary">
            {model.dateTime}
          </CardText>
        </View>
        <OpenPoints model={model} theme={theme} />
        <View>
          {model.rows.map(([label, value]) => (
            <View key={label} accessible style={styles.row}>
              <CardText theme={theme} variant="rowLabel">
                {label}
              </CardText>
              <CardText theme={theme} variant="rowValue">
                {value}
              </CardText>
            </View>
          ))}
        </View>
        {children}
        <View>
          {model.reminders.length > 0 && (
            <CardText theme={theme} variant="note">
              {model.reminders.join(' ')}
            </CardText>
          )}
          <CardText theme={theme} variant="disclaimer">
            {DISCLAIMER}
          </CardText>
        </View>
        {theme.isExport && (
          <CardText theme={theme} variant="caption">
            Footing
          </CardText>
        )}
      </View>
    </View>
  );
}

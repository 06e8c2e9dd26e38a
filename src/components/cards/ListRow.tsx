import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { AppText, type ColorName } from '../common/AppText';
import type { IconComponent } from '../common/icon';
import { IconTile } from './IconTile';

interface ListRowProps extends PropsWithChildren {
  icon?: IconComponent;
  surface?: ColorName;
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleLineCount?: number;
  /** Shown at the end of the row, before the chevron. */
  accessory?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
}

/** `children` are shown under the subtitle. */
export function ListRow({
  icon,
  surface = 'primarySurface',
  title,
  titleColor,
  subtitle,
  subtitleLineCount,
  accessory,
  onPress,
  children,
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} surface={surface} />}
      <View style={styles.texts}>
        <AppText variant="strong" color={titleColor} numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {accessory}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <ChevronRight size={18} color={colors.inactive} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 60,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});

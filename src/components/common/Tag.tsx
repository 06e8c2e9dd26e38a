import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText, type ColorName } from './AppText';
import type { IconComponent } from './icon';

const TONES = {
  primary: { surface: 'primaryTag', text: 'heading' },
  neutral: { surface: 'track', text: 'heading' },
  care: { surface: 'careSurface', text: 'heading' },
  overdue: { surface: 'overdueSurface', text: 'overdue' },
  vet: { surface: 'vet', text: 'onDark' },
} satisfies Record<string, { surface: ColorName; text: ColorName }>;

interface TagProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconComponent;
}

export function Tag({ label, tone = 'primary', icon: Icon }: TagProps) {
  const { surface, text } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[surface] }]}>
      {Icon && <Icon size={13} color={colors[text]} />}
      <AppText variant="tag" color={text} isCompact>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});

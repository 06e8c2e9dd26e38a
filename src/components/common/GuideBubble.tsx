import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { GuideAvatar } from '../illustrations/GuideAvatar';
import { AppText } from './AppText';

interface GuideBubbleProps extends PropsWithChildren {
  text: string;
  /** The prefix of `text` to show in bold. */
  henName?: string;
}

/** `children` follow the text inside the bubble. */
export function GuideBubble({ text, henName, children }: GuideBubbleProps) {
  const prefix =
    henName !== undefined && text.startsWith(henName) ? henName : '';
  return (
    <View style={styles.row}>
      <GuideAvatar size={46} />
      <View style={styles.bubble}>
        <AppText testID="guide-line">
          <AppText variant="label" color="text">
            {prefix}
          </AppText>
          {text.slice(prefix.length)}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  bubble: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: colors.primarySurface,
  },
});

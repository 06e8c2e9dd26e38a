import { useEffect, useRef, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import ActionSheet, {
  ScrollView,
  type ActionSheetRef,
} from 'react-native-actions-sheet';
import { colors, spacing } from '../../theme';

const BACKDROP_PROPS = { role: 'button', 'aria-label': 'Dismiss' } as const;

interface SheetProps extends PropsWithChildren {
  /** Called after a swipe, a tap on the backdrop or Android's back button. */
  onClose(): void;
}

/** A bottom sheet that opens when mounted. To move between steps, change `children`: iOS cannot present one modal while another closes. */
export function Sheet({ onClose, children }: SheetProps) {
  const sheet = useRef<ActionSheetRef>(null);
  useEffect(() => sheet.current?.show(), []);
  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled
      onClose={() => onClose()}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={0.45}
      backdropProps={BACKDROP_PROPS}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    backgroundColor: colors.card,
  },
  indicator: {
    width: 40,
    height: 5,
    marginTop: 10,
    backgroundColor: colors.border,
  },
  content: { gap: 10, padding: spacing.screen, paddingTop: spacing.gap },
});

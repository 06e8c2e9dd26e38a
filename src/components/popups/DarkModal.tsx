import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { AppText } from '../common/AppText';

interface DarkModalProps extends PropsWithChildren {
  title: string;
  closeLabel: string;
  onClose(): void;
}

/** The full-screen frame of the camera and the photo viewer. It opens when mounted. */
export function DarkModal({
  title,
  closeLabel,
  onClose,
  children,
}: DarkModalProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <View
        style={[
          styles.screen,
          {
            paddingTop: top + spacing.gap,
            paddingBottom: bottom + spacing.gap,
          },
        ]}
      >
        <View style={styles.header}>
          <IconButton
            icon={X}
            label={closeLabel}
            variant="outline"
            onPress={onClose}
          />
          <AppText
            variant="title"
            color="onDark"
            role="heading"
            numberOfLines={1}
            isCompact
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    backgroundColor: colors.viewfinder,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  title: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { AppText } from './AppText';

interface ScreenHeaderProps extends PropsWithChildren {
  title?: string;
  /** Shows Close in place of Back. */
  isForm?: boolean;
}

/** `children` are the actions at the end of the row. */
export function ScreenHeader({ title, isForm, children }: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isForm ? X : ChevronLeft}
        label={isForm ? 'Close' : 'Back'}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText variant="title" role="heading" numberOfLines={1} isCompact>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: 60,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1 },
});

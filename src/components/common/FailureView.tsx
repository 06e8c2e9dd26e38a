import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../buttons/Button';
import { GuideAvatar } from '../illustrations/GuideAvatar';
import { AppText } from './AppText';

interface FailureViewProps {
  title: string;
  message: string;
  onRetry(): void;
}

export function FailureView({ title, message, onRetry }: FailureViewProps) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <GuideAvatar size={88} />
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      <Button label="Retry" onPress={() => onRetry()} style={styles.button} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    padding: spacing.xl,
  },
  button: { alignSelf: 'stretch', marginTop: spacing.sm },
});

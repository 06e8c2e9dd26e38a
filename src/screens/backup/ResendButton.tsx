import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { AppText } from '../../components/common/AppText';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { MIN_TOUCH_SIZE } from '../../theme';

interface ResendButtonProps {
  /** In milliseconds since the epoch. */
  resendAt: number;
  onPress(): void;
}

/** Shows the remaining wait until `resendAt`, then the button. */
export function ResendButton({ resendAt, onPress }: ResendButtonProps) {
  const now = useCurrentTime(1000);
  if (now >= resendAt) {
    return (
      <Button
        label="Send a new code"
        variant="secondary"
        isSmall
        onPress={onPress}
      />
    );
  }
  const wait = formatDistanceStrict(resendAt, now, { roundingMethod: 'ceil' });
  return (
    <View style={styles.wait}>
      <AppText color="textSecondary" isCentered>
        {`You can ask for a new code in ${wait}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wait: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});

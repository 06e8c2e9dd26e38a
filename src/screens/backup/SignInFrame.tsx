import { useState, type PropsWithChildren } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { Button } from '../../components/buttons/Button';
import { AppText } from '../../components/common/AppText';
import { BottomBar } from '../../components/common/BottomBar';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { BackupIllustration } from '../../components/illustrations/BackupIllustration';
import { SheetIntro } from '../../components/popups/SheetIntro';
import { spacing } from '../../theme';

// The scrolling area's height, divided by the font scale, below which a part is omitted so that the field and its error stay visible.
const MIN_HEIGHT_FOR_ILLUSTRATION = 480;
const MIN_HEIGHT_FOR_INTRO = 270;

interface SignInFrameProps extends PropsWithChildren {
  title: string;
  message: string;
  submitLabel: string;
  isBusy: boolean;
  onSubmit(): void;
}

export function SignInFrame({
  title,
  message,
  submitLabel,
  isBusy,
  onSubmit,
  children,
}: SignInFrameProps) {
  const { fontScale, height: windowHeight } = useWindowDimensions();
  const [scrollHeight, setScrollHeight] = useState(windowHeight);
  const availableHeight = scrollHeight / fontScale;
  const hasIntro = availableHeight >= MIN_HEIGHT_FOR_INTRO;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen>
        <ScreenHeader title={hasIntro ? 'Sign in' : title} isForm />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          onLayout={event => setScrollHeight(event.nativeEvent.layout.height)}
        >
          {availableHeight >= MIN_HEIGHT_FOR_ILLUSTRATION && (
            <BackupIllustration height={150} />
          )}
          {hasIntro && <SheetIntro title={title} message={message} />}
          {children}
          {!hasIntro && (
            <AppText color="textSecondary" isCentered>
              {message}
            </AppText>
          )}
        </ScrollView>
        <BottomBar>
          <Button label={submitLabel} isBusy={isBusy} onPress={onSubmit} />
        </BottomBar>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen,
  },
});

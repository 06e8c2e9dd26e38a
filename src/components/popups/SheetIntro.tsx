import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';

export interface SheetIntroProps {
  illustration?: ReactNode;
  title: string;
  message?: string;
}

export function SheetIntro({ illustration, title, message }: SheetIntroProps) {
  return (
    <View style={styles.intro}>
      {illustration}
      <AppText variant="title" role="heading" isCentered style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" isCentered style={styles.text}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  text: { alignSelf: 'stretch' },
});

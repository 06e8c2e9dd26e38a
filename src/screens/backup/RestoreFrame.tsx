import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { BottomBar } from '../../components/common/BottomBar';
import { ScrollContent } from '../../components/common/ScrollContent';
import { BackupIllustration } from '../../components/illustrations/BackupIllustration';
import { YardIllustration } from '../../components/illustrations/YardIllustration';
import { SheetIntro } from '../../components/popups/SheetIntro';
import { spacing } from '../../theme';

interface RestoreFrameProps extends PropsWithChildren {
  illustration?: 'backup' | 'emptyBackup' | 'yard';
  title: string;
  message: string;
  /** The buttons of the bottom bar. */
  actions: ReactNode;
}

export function RestoreFrame({
  illustration = 'backup',
  title,
  message,
  actions,
  children,
}: RestoreFrameProps) {
  const { height, fontScale } = useWindowDimensions();
  const illustrationHeight = height / fontScale < 700 ? 96 : 190;
  return (
    <>
      {/* With no control inside, a keyboard can scroll the text only if it takes focus. */}
      <ScrollContent tabIndex={0} contentContainerStyle={styles.content}>
        {illustration === 'yard' ? (
          <YardIllustration height={illustrationHeight} />
        ) : (
          <BackupIllustration
            height={illustrationHeight}
            isEmpty={illustration === 'emptyBackup'}
          />
        )}
        <SheetIntro title={title} message={message} />
        {children}
      </ScrollContent>
      <BottomBar>{actions}</BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingBottom: spacing.xl,
  },
});

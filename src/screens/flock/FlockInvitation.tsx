import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { AppText } from '../../components/common/AppText';
import { GuideBubble } from '../../components/common/GuideBubble';
import { ScrollContent } from '../../components/common/ScrollContent';
import { YardIllustration } from '../../components/illustrations/YardIllustration';

export function FlockInvitation({ onAddHen }: { onAddHen(): void }) {
  const { height, fontScale } = useWindowDimensions();
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <YardIllustration
        height={Math.min(250, Math.max(120, height - 450 * fontScale))}
      />
      <AppText variant="title" role="heading" isCentered style={styles.title}>
        Every hen has a story
      </AppText>
      <GuideBubble text="Let us begin with just one bird. A photo, a name and a note are all we need." />
      <Button label="Add your first hen" icon={Plus} onPress={onAddHen} />
      <AppText variant="caption" isCentered>
        Your journal stays on this phone unless you back it up.
      </AppText>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  title: { fontSize: 25, lineHeight: 32 },
});

import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet } from 'react-native';
import type { GuideTopic } from '../../constants/guideNotes';
import { Routes } from '../../constants/routes';
import { colors, MIN_TOUCH_SIZE } from '../../theme';
import { AppText } from '../common/AppText';
import { Touchable } from './Touchable';

const LABELS: Record<GuideTopic, string> = {
  comb: 'About combs',
  crop: 'About the crop',
  moult: 'About moulting',
  vet: 'When to see a vet',
};

/** Opens the Guide Note that explains a field. */
export function GuideNoteLink({ topic }: { topic: GuideTopic }) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate(Routes.GuideNotes, { topic })}
      style={styles.link}
    >
      <BookOpen size={15} color={colors.heading} />
      <AppText variant="caption" color="heading" style={styles.label}>
        {LABELS[topic]}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the label row short while the target stays 44 points tall.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -8,
  },
  label: { textDecorationLine: 'underline' },
});

import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/cards/Card';
import { IconTile } from '../../components/cards/IconTile';
import { AppText } from '../../components/common/AppText';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import {
  PRIVACY_SECTIONS,
  PRIVACY_SUMMARY,
} from '../../constants/privacyPolicy';
import { colors, spacing } from '../../theme';

export function PrivacyPolicyScreen() {
  return (
    <Screen>
      <ScreenHeader title="Privacy policy" />
      {/* With no control inside, a keyboard can scroll the text only if it takes focus. */}
      <ScrollContent tabIndex={0}>
        <Card style={styles.summary}>
          <View style={styles.titleRow}>
            <IconTile icon={Lock} surface="primary" />
            <AppText
              variant="title"
              role="heading"
              color="onDark"
              style={styles.title}
            >
              Your journal is yours
            </AppText>
          </View>
          <AppText color="onDark">{PRIVACY_SUMMARY}</AppText>
        </Card>
        {PRIVACY_SECTIONS.map(({ title, paragraphs }) => (
          <Card key={title} title={title}>
            {paragraphs.map(paragraph => (
              <AppText key={paragraph}>{paragraph}</AppText>
            ))}
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.gap, backgroundColor: colors.heading },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  title: { flex: 1 },
});

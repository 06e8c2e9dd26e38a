import { useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, useCardContentWidth } from '../../components/cards/Card';
import { RowGroup } from '../../components/cards/RowGroup';
import { AppText } from '../../components/common/AppText';
import { GuideBubble } from '../../components/common/GuideBubble';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { CombIllustration } from '../../components/illustrations/CombIllustration';
import { CropIllustration } from '../../components/illustrations/CropIllustration';
import { MoultIllustration } from '../../components/illustrations/MoultIllustration';
import { VetIllustration } from '../../components/illustrations/VetIllustration';
import {
  GUIDE_NOTES,
  GUIDE_TOPIC_LABELS,
  type GuideTopic,
} from '../../constants/guideNotes';
import type { ScreenProps } from '../../navigation/routeParams';
import { spacing } from '../../theme';
import { VetSignCards } from './VetSignCards';

const MAX_ILLUSTRATION_WIDTH = 400;

const ILLUSTRATIONS: Record<GuideTopic, ComponentType<{ width: number }>> = {
  comb: CombIllustration,
  crop: CropIllustration,
  moult: MoultIllustration,
  vet: VetIllustration,
};

export function GuideNotesScreen({ route }: ScreenProps<'GuideNotes'>) {
  const [topic, setTopic] = useState(route.params?.topic ?? 'comb');
  const width = Math.min(useCardContentWidth(), MAX_ILLUSTRATION_WIDTH);
  const note = GUIDE_NOTES[topic];
  const Illustration = ILLUSTRATIONS[topic];
  return (
    <Screen>
      <ScreenHeader title="Guide Notes" />
      <View style={styles.tabs}>
        <SegmentedTabs
          labels={GUIDE_TOPIC_LABELS}
          value={topic}
          onChange={setTopic}
        />
      </View>
      {/* The key resets the scroll position when the topic changes. */}
      <ScrollContent tabIndex={0} key={topic}>
        <Card title={note.title}>
          <View
            accessible
            role="img"
            aria-label={note.illustrationLabel}
            style={[styles.illustration, { width }]}
          >
            <Illustration width={width} />
          </View>
        </Card>
        <GuideBubble text={note.introduction} />
        {topic === 'vet' && <VetSignCards />}
        <RowGroup>
          {note.sections.map(({ heading, text }) => (
            <View key={heading} style={styles.section}>
              <AppText variant="strong" role="heading">
                {heading}
              </AppText>
              <AppText>{text}</AppText>
            </View>
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  illustration: { alignSelf: 'center' },
  section: {
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.gap,
  },
});

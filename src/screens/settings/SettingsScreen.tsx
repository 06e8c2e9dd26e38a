import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { ListRow } from '../../components/cards/ListRow';
import { RowGroup } from '../../components/cards/RowGroup';
import { AppText } from '../../components/common/AppText';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SectionHeading } from '../../components/common/SectionHeading';
import { AppIcon } from '../../components/illustrations/AppIcon';
import { APP_NAME } from '../../constants/labels';
import { Routes } from '../../constants/routes';
import type { ScreenProps } from '../../navigation/routeParams';
import { spacing } from '../../theme';
import { ExportJournalRow } from '../report/ExportJournalRow';
import { BackupSection } from './BackupSection';
import { DeleteAllRow } from './DeleteAllRow';
import { WeightUnitRow } from './WeightUnitRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollContent contentContainerStyle={styles.content}>
        <SectionHeading>Backup</SectionHeading>
        <BackupSection />
        <SectionHeading>Journal</SectionHeading>
        <RowGroup>
          <WeightUnitRow />
          <ExportJournalRow />
          <ListRow
            icon={BookOpen}
            title="Guide Notes"
            subtitle="A healthy comb, crop and moult"
            onPress={() => navigation.navigate(Routes.GuideNotes)}
          />
        </RowGroup>
        <SectionHeading>Privacy</SectionHeading>
        <RowGroup>
          <ListRow
            icon={Lock}
            surface="moultSurface"
            title="Privacy policy"
            subtitle="Never shared, never sold"
            onPress={() => navigation.navigate(Routes.PrivacyPolicy)}
          />
          <DeleteAllRow />
        </RowGroup>
        <View style={styles.about}>
          <AppIcon size={60} />
          <AppText variant="strong" isCentered style={styles.appName}>
            {APP_NAME}
          </AppText>
          <AppText variant="caption">{`Version ${version}`}</AppText>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  about: { alignItems: 'center', marginTop: spacing.screen },
  appName: { marginTop: spacing.sm },
});

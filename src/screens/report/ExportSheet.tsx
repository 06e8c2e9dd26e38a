import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { IconTile } from '../../components/cards/IconTile';
import { Notice } from '../../components/common/Notice';
import { Sheet } from '../../components/popups/Sheet';
import { SheetIntro } from '../../components/popups/SheetIntro';
import { usePdfExport } from '../../hooks/usePdfExport';
import type { ReportScope } from '../../services/report/buildReport';
import { colors, radii, spacing } from '../../theme';

interface ExportSheetProps {
  /** Its identity must be stable: a new object starts a new export. */
  scope: ReportScope;
  onClose(): void;
}

const DOCUMENT_TILE = (
  <IconTile icon={FileText} surface="primarySurface" size={56} />
);

function ProgressBar({ fraction }: { fraction: number }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Making the PDF"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

function ExportSteps({ scope, onClose }: ExportSheetProps) {
  const { state, retry, share } = usePdfExport(scope);
  const renderCloseButton = (label: string) => (
    <Button label={label} variant="quiet" onPress={() => onClose()} />
  );
  switch (state.status) {
    case 'working':
      return (
        <>
          <SheetIntro
            illustration={DOCUMENT_TILE}
            title="Making your PDF"
            message={state.progress.label}
          />
          <ProgressBar fraction={state.progress.fraction} />
          {renderCloseButton('Cancel')}
        </>
      );
    case 'empty':
      return (
        <>
          <SheetIntro
            illustration={DOCUMENT_TILE}
            title="Nothing to export yet"
            message="Add a hen or record a coop chore, and there will be a journal to print."
          />
          {renderCloseButton('Close')}
        </>
      );
    case 'failed':
      return (
        <>
          <SheetIntro
            illustration={DOCUMENT_TILE}
            title="The PDF could not be made"
            message="Your journal has not been changed."
          />
          <Notice
            message={
              scope.kind === 'journal'
                ? 'Check that the phone has some free space, then try again. If the journal is very large, export a year at a time from each hen’s Lookback.'
                : 'Check that the phone has some free space, then try again.'
            }
          />
          <Button label="Try again" onPress={retry} />
          {renderCloseButton('Close')}
        </>
      );
    case 'ready':
      return (
        <>
          <SheetIntro
            illustration={
              <IconTile icon={FileCheck} surface="careSurface" size={56} />
            }
            title="Your PDF is ready"
            message={state.pdf.fileName}
          />
          {state.hasShareFailed && (
            <Notice message="The PDF could not be shared. Please try again." />
          )}
          <Button
            label="Share or print"
            icon={Share}
            onPress={() => share(state.pdf)}
          />
          {renderCloseButton('Done')}
        </>
      );
  }
}

/**
 * Exports when mounted, and cancels when unmounted.
 * It stays open beneath the share sheet, which iOS cannot present over a closing modal.
 */
export function ExportSheet(props: ExportSheetProps) {
  return (
    <Sheet onClose={props.onClose}>
      <ExportSteps {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  track: {
    height: spacing.sm,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.heading },
});

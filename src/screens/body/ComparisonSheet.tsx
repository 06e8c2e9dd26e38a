import { Button } from '../../components/buttons/Button';
import { QueryView } from '../../components/loading/QueryView';
import { Shimmer } from '../../components/loading/Shimmer';
import { Sheet } from '../../components/popups/Sheet';
import { SheetIntro } from '../../components/popups/SheetIntro';
import type { Hen } from '../../domain/records';
import { useObservationComparison } from '../../hooks/useGuide';
import type { RootStackParams } from '../../navigation/routeParams';
import { GuideRemark } from '../hen/GuideRemark';

interface ComparisonSheetProps {
  hen: Hen;
  observationId: string;
  onAddHealthEntry(params: RootStackParams['HealthForm']): void;
  onClose(): void;
}

/** The guide's comparison of a saved observation with the previous one. */
export function ComparisonSheet({
  hen,
  observationId,
  onAddHealthEntry,
  onClose,
}: ComparisonSheetProps) {
  return (
    <Sheet onClose={onClose}>
      <SheetIntro title="Written down" />
      <QueryView
        query={useObservationComparison(hen, observationId)}
        placeholder={<Shimmer heights={[83]} />}
      >
        {line => (
          <GuideRemark
            hen={hen}
            line={line}
            onAddHealthEntry={onAddHealthEntry}
          />
        )}
      </QueryView>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

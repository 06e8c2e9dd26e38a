import { Button } from '../../components/buttons/Button';
import { GuideBubble } from '../../components/common/GuideBubble';
import type { Hen } from '../../domain/records';
import type { GuideLine } from '../../guide/facts';
import type { RootStackParams } from '../../navigation/routeParams';

interface GuideRemarkProps {
  hen: Hen;
  line: GuideLine;
  onAddHealthEntry(params: RootStackParams['HealthForm']): void;
}

/** The guide's line, with the health entry that it suggests. */
export function GuideRemark({
  hen,
  line: { text, suggestedSymptomCode, suggestedDate },
  onAddHealthEntry,
}: GuideRemarkProps) {
  return (
    <GuideBubble text={text} henName={hen.name}>
      {suggestedSymptomCode !== null && (
        <Button
          label="Add a health entry"
          variant="secondary"
          isSmall
          onPress={() =>
            onAddHealthEntry({
              hen,
              symptomCode: suggestedSymptomCode,
              date: suggestedDate,
            })
          }
        />
      )}
    </GuideBubble>
  );
}

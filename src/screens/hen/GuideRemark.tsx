import { Button } from '../../components/buttons/Button';
import { GuideBubble } from '../../components/common/GuideBubble';
import type { Hen } from '../../domain/records';
import type { GuideLine } from '../../guide/facts';

interface GuideRemarkProps {
  hen: Hen;
  line: GuideLine;
  onAddHealthEntry(symptomCode: string): void;
}

/** The guide's line, with the health entry that it suggests. */
export function GuideRemark({
  hen,
  line: { text, suggestedSymptomCode },
  onAddHealthEntry,
}: GuideRemarkProps) {
  return (
    <GuideBubble text={text} henName={hen.name}>
      {suggestedSymptomCode !== null && (
        <Button
          label="Add a health entry"
          variant="secondary"
          isSmall
          onPress={() => onAddHealthEntry(suggestedSymptomCode)}
        />
      )}
    </GuideBubble>
  );
}

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { GuideNoteLink } from '../../components/buttons/GuideNoteLink';
import { AppText } from '../../components/common/AppText';
import { GuideBubble } from '../../components/common/GuideBubble';
import { Field } from '../../components/inputs/Field';
import { SelectMenu } from '../../components/inputs/SelectMenu';
import { findSymptom, SYMPTOMS } from '../../constants/symptoms';
import type { HealthInput } from '../../domain/health';
import type { FormControl } from '../../hooks/useJournalForm';
import { colors, radii, spacing } from '../../theme';
import { VetBanner } from './VetBanner';

const NO_SYMPTOM = 'No particular sign';
const OPTIONS = [NO_SYMPTOM, ...SYMPTOMS.map(symptom => symptom.label).sort()];

export function SymptomField({
  control,
}: {
  control: FormControl<HealthInput>;
}) {
  const { field } = useController({ control, name: 'symptomCode' });
  const symptom = findSymptom(field.value);
  const label = symptom?.label ?? NO_SYMPTOM;
  return (
    <Field label="Symptom" accessory={<GuideNoteLink topic="vet" />}>
      <SelectMenu
        label={`Symptom: ${label}`}
        options={OPTIONS}
        value={label}
        onChange={option =>
          field.onChange(
            SYMPTOMS.find(candidate => candidate.label === option)?.code ??
              null,
          )
        }
        style={styles.select}
      >
        <AppText variant="strong" style={styles.value}>
          {symptom?.label ?? 'Choose from the list'}
        </AppText>
        <ChevronDown size={20} color={colors.heading} />
      </SelectMenu>
      {symptom?.vetWorthy && (
        <VetBanner
          key={symptom.code}
          symptomCode={symptom.code}
          isInitiallyExpanded
        />
      )}
      {symptom && !symptom.vetWorthy && (
        <GuideBubble text={symptom.plainText} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  select: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 49,
    paddingHorizontal: spacing.gap,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  value: { flex: 1 },
});

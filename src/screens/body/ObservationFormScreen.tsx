import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GuideNoteLink } from '../../components/buttons/GuideNoteLink';
import { PhotoImage } from '../../components/common/PhotoImage';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { DateField } from '../../components/inputs/DateField';
import { Field } from '../../components/inputs/Field';
import { FormScreen } from '../../components/inputs/FormScreen';
import { PhotoField } from '../../components/inputs/PhotoField';
import { TextField } from '../../components/inputs/TextField';
import {
  COMB_COLOUR_LABELS,
  CROP_STATE_LABELS,
  MOULT_STAGE_LABELS,
} from '../../constants/labels';
import { Routes } from '../../constants/routes';
import { usePlatform } from '../../context/PlatformContext';
import { useWeightUnit } from '../../context/WeightUnitContext';
import {
  createBlankObservation,
  createObservationFormSchema,
  toObservationFormValues,
} from '../../domain/observationForm';
import type { CombColour } from '../../domain/records';
import { useJournalForm } from '../../hooks/useJournalForm';
import { useSaveObservation } from '../../hooks/useObservations';
import { usePhotoDraft } from '../../hooks/usePhotoDraft';
import type { ScreenProps } from '../../navigation/routeParams';
import { radii } from '../../theme';
import { CombSwatch } from './CombSwatch';
import { ComparisonSheet } from './ComparisonSheet';
import { TimeChip } from './TimeChip';
import { WeightField } from './WeightField';

function renderSwatch(colour: CombColour) {
  return <CombSwatch colour={colour} />;
}

export function ObservationFormScreen({
  navigation,
  route,
}: ScreenProps<'ObservationForm'>) {
  const { hen, record } = route.params;
  const { clock } = usePlatform();
  const saveObservation = useSaveObservation();
  const photo = usePhotoDraft(record?.photoId ?? null);
  const [initial] = useState(
    () => record ?? createBlankObservation(clock.now()),
  );
  const [savedId, setSavedId] = useState<string | null>(null);
  const form = useJournalForm({
    schema: createObservationFormSchema(initial, useWeightUnit()),
    defaultValues: toObservationFormValues(initial),
    save: input =>
      saveObservation({
        henId: hen.id,
        id: record?.id,
        input,
        photo: photo.change,
      }),
  });
  const { control } = form;

  return (
    <>
      <FormScreen
        title={`A look at ${hen.name}`}
        saveLabel="Save observation"
        form={form}
        photo={photo}
        entry={record && { type: 'observation', id: record.id }}
        onSaved={hen.status === 'active' ? setSavedId : undefined}
      >
        <DateField
          control={control}
          name="date"
          label="When"
          accessory={<TimeChip control={control} />}
        />
        <ChoiceField
          control={control}
          name="combColour"
          label="Comb colour"
          labels={COMB_COLOUR_LABELS}
          renderGraphic={renderSwatch}
          accessory={<GuideNoteLink topic="comb" />}
          isOptional
        />
        <WeightField
          control={control}
          henId={hen.id}
          showsLatestWeight={!record && savedId === null}
        />
        <ChoiceField
          control={control}
          name="moultStage"
          label="Moult"
          labels={MOULT_STAGE_LABELS}
          accessory={<GuideNoteLink topic="moult" />}
          isOptional
        />
        <ChoiceField
          control={control}
          name="cropState"
          label="Crop"
          labels={CROP_STATE_LABELS}
          accessory={<GuideNoteLink topic="crop" />}
          isOptional
        />
        <TextField
          control={control}
          name="combNote"
          label="How the comb looks"
          placeholder="Plump, dry, floppy…"
        />
        <Field label="Comb photo">
          <PhotoField
            draft={photo}
            cameraTitle="Her comb"
            preview={
              <PhotoImage photoId={photo.photoId} style={styles.preview} />
            }
          />
        </Field>
        <TextField
          control={control}
          name="note"
          label="Note"
          placeholder="Anything else you noticed"
          multiline
        />
      </FormScreen>
      {savedId !== null && (
        <ComparisonSheet
          hen={hen}
          observationId={savedId}
          onAddHealthEntry={params =>
            navigation.replace(Routes.HealthForm, params)
          }
          onClose={() => navigation.goBack()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { width: 96, height: 96, borderRadius: radii.card },
});

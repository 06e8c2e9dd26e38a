import { useWatch } from 'react-hook-form';
import { HenPortrait } from '../../components/common/HenPortrait';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { FormScreen } from '../../components/inputs/FormScreen';
import { PhotoField } from '../../components/inputs/PhotoField';
import { TextField } from '../../components/inputs/TextField';
import { TEMPERAMENT_LABELS } from '../../constants/labels';
import { Routes } from '../../constants/routes';
import { henSchema, type HenInput } from '../../domain/hen';
import { useSaveHen } from '../../hooks/useHens';
import { useJournalForm } from '../../hooks/useJournalForm';
import { usePhotoDraft } from '../../hooks/usePhotoDraft';
import type { ScreenProps } from '../../navigation/routeParams';
import { BreedField } from './BreedField';
import { HatchDateField } from './HatchDateField';

const NEW_HEN: HenInput = {
  name: '',
  breed: null,
  hatchDate: null,
  temperament: null,
  temperamentNote: null,
  note: null,
};

export function HenFormScreen({ navigation, route }: ScreenProps<'HenForm'>) {
  const { hen } = route.params;
  const saveHen = useSaveHen();
  const photo = usePhotoDraft(hen?.photoId ?? null);
  const defaultValues: HenInput = hen ?? NEW_HEN;
  const form = useJournalForm({
    schema: henSchema,
    defaultValues,
    save: input => saveHen({ id: hen?.id, input, photo: photo.change }),
  });
  const { control } = form;
  const breed = useWatch({ control, name: 'breed' });

  return (
    <FormScreen
      title={hen ? `Edit ${hen.name}` : 'A new hen'}
      saveLabel="Save hen"
      form={form}
      photo={photo}
      onSaved={
        hen
          ? undefined
          : henId => navigation.replace(Routes.HenDetail, { henId })
      }
    >
      <PhotoField
        draft={photo}
        cameraTitle="Her portrait"
        preview={
          <HenPortrait
            hen={{ id: hen?.id ?? '', breed, photoId: photo.photoId }}
            size={96}
          />
        }
      />
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="What do you call her?"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BreedField control={control} />
      <HatchDateField control={control} />
      <ChoiceField
        control={control}
        name="temperament"
        label="Temperament"
        labels={TEMPERAMENT_LABELS}
        isOptional
      />
      <TextField
        control={control}
        name="temperamentNote"
        label="Her ways, in your words"
        placeholder="First to the gate, last to bed"
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="Where she came from, how to tell her apart"
        multiline
      />
    </FormScreen>
  );
}

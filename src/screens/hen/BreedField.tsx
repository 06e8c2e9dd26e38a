import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../components/inputs/Chip';
import { SelectMenu } from '../../components/inputs/SelectMenu';
import { TextField } from '../../components/inputs/TextField';
import { BREEDS } from '../../constants/breeds';
import { suggestBreeds } from '../../domain/breeds';
import type { HenInput } from '../../domain/hen';
import type { FormControl } from '../../hooks/useJournalForm';
import { colors, MIN_TOUCH_SIZE } from '../../theme';

export function BreedField({ control }: { control: FormControl<HenInput> }) {
  const { field, fieldState } = useController({ control, name: 'breed' });
  const suggestions = fieldState.isDirty
    ? suggestBreeds(field.value ?? '')
    : [];
  return (
    <TextField
      control={control}
      name="breed"
      label="Breed"
      placeholder="Type a breed, or a cross"
      autoCapitalize="words"
      autoCorrect={false}
      suffix={
        <SelectMenu
          label="Show the built-in list"
          options={BREEDS}
          value={field.value}
          onChange={field.onChange}
          style={styles.menuButton}
        >
          <ChevronDown size={20} color={colors.heading} />
        </SelectMenu>
      }
    >
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(breed => (
            <Chip
              key={breed}
              label={breed}
              onPress={() => field.onChange(breed)}
            />
          ))}
        </ChipRow>
      )}
    </TextField>
  );
}

const styles = StyleSheet.create({
  menuButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
});

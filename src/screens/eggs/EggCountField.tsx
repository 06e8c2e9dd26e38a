import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { EggShape } from '../../components/illustrations/EggShape';
import { Chip, ChipRow } from '../../components/inputs/Chip';
import { Field } from '../../components/inputs/Field';
import { useToday } from '../../context/TodayContext';
import {
  DAILY_EGG_LIMIT,
  findEggLimitMessage,
  type EggInput,
} from '../../domain/eggs';
import { formatCount } from '../../domain/numbers';
import type { EggRecord, Hen } from '../../domain/records';
import { useEggCountOnDay } from '../../hooks/useEggs';
import type { FormControl } from '../../hooks/useJournalForm';
import { colors, spacing } from '../../theme';

const COUNTS = Array.from({ length: DAILY_EGG_LIMIT }, (_, index) => index + 1);

interface EggCountFieldProps {
  control: FormControl<EggInput>;
  hen: Hen;
  stored?: EggRecord;
}

/** Shows the daily limit's message as soon as the chosen count would not fit. */
export function EggCountField({ control, hen, stored }: EggCountFieldProps) {
  const { field, formState } = useController({ control, name: 'count' });
  const date = useWatch({ control, name: 'date' });
  const today = useToday();
  const { data: dayTotal = 0, isPlaceholderData } = useEggCountOnDay(
    hen.id,
    date,
  );
  // After a save, `dayTotal` includes this form's own eggs.
  const isTotalCurrent = !isPlaceholderData && !formState.isSubmitSuccessful;
  const limitMessage = isTotalCurrent
    ? findEggLimitMessage({
        henName: hen.name,
        input: { date, count: field.value },
        stored,
        dayTotal,
        today,
      })
    : null;
  return (
    <Field label="How many" error={limitMessage ?? undefined}>
      <ChipRow role="radiogroup" aria-label="How many">
        {COUNTS.map(count => (
          <Chip
            key={count}
            label={String(count)}
            aria-label={formatCount(count, 'egg')}
            isSelected={field.value === count}
            onPress={() => field.onChange(count)}
            style={styles.option}
            graphic={
              <View style={styles.eggs}>
                {COUNTS.slice(0, count).map(key => (
                  <EggShape
                    key={key}
                    size={30}
                    color={
                      field.value === count
                        ? colors.primaryStrong
                        : colors.emptyEgg
                    }
                  />
                ))}
              </View>
            }
          />
        ))}
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    flexDirection: 'column',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.gap,
  },
  eggs: { flexDirection: 'row' },
});

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Completes the buttons' names: "Previous year", "Next year". */
  unitName: string;
  valueLabel?: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(step: -1 | 1): void;
}

/** Previous and next buttons for a card's title row. */
export function Stepper({
  unitName,
  valueLabel,
  hasPrevious,
  hasNext,
  onStep,
}: StepperProps) {
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unitName}`}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      {valueLabel !== undefined && (
        <AppText variant="strong" isCompact>
          {valueLabel}
        </AppText>
      )}
      <IconButton
        icon={ChevronRight}
        label={`Next ${unitName}`}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});

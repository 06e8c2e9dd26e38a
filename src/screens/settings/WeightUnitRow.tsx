import Weight from 'lucide-react-native/icons/weight';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/cards/ListRow';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { showWriteError } from '../../components/popups/toast';
import { useWeightUnit } from '../../context/WeightUnitContext';
import type { WeightUnit } from '../../domain/weight';
import { useSetWeightUnit } from '../../hooks/useSettings';

const UNIT_LABELS: Record<WeightUnit, string> = { g: 'g', lb: 'lb' };

export function WeightUnitRow() {
  const unit = useWeightUnit();
  const setWeightUnit = useSetWeightUnit();
  return (
    <ListRow
      icon={Weight}
      title="Weight unit"
      subtitle={unit === 'g' ? 'Grams' : 'Pounds and ounces'}
      accessory={
        <View style={styles.control}>
          <SegmentedTabs
            labels={UNIT_LABELS}
            value={unit}
            onChange={nextUnit => setWeightUnit(nextUnit).catch(showWriteError)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  control: { width: 106 },
});

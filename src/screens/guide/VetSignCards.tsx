import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/cards/Card';
import { AppText } from '../../components/common/AppText';
import { SYMPTOMS } from '../../constants/symptoms';
import { colors, radii, spacing } from '../../theme';

const SAME_DAY_SYMPTOMS = SYMPTOMS.filter(({ sameDay }) => sameDay);
const OTHER_VET_SYMPTOMS = SYMPTOMS.filter(
  ({ vetWorthy, sameDay }) => vetWorthy && !sameDay,
);

/** The vet-worthy signs of the health form, so that the two always agree. */
export function VetSignCards() {
  return (
    <>
      <Card title="See a vet the same day">
        {SAME_DAY_SYMPTOMS.map(({ code, label }) => (
          <View key={code} style={styles.item}>
            <View style={styles.bullet} />
            <AppText style={styles.label}>{label}</AppText>
          </View>
        ))}
      </Card>
      <Card title="Also worth showing a vet">
        {OTHER_VET_SYMPTOMS.map(({ code, label, plainText }) => (
          <View key={code}>
            <AppText variant="label" color="vet">
              {label}
            </AppText>
            <AppText>{plainText}</AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bullet: {
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.vet,
  },
  label: { flex: 1 },
});

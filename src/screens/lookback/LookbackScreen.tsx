import Share from 'lucide-react-native/icons/share';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { QueryView } from '../../components/loading/QueryView';
import { ScreenShimmer } from '../../components/loading/Shimmer';
import { hideToast } from '../../components/popups/toast';
import type { HenProfile } from '../../domain/records';
import { useLookback } from '../../hooks/useLookback';
import type { ScreenProps } from '../../navigation/routeParams';
import type { ReportScope } from '../../services/report/buildReport';
import { spacing } from '../../theme';
import { HenQueryView } from '../hen/HenQueryView';
import { ExportSheet } from '../report/ExportSheet';
import { EmptyYear } from './EmptyYear';
import { YearBanner } from './YearBanner';
import { YearContent } from './YearContent';

function HenLookback({ hen }: { hen: HenProfile }) {
  const [chosenYear, setChosenYear] = useState<number | null>(null);
  const [exportScope, setExportScope] = useState<ReportScope | null>(null);
  const query = useLookback(hen, chosenYear);
  const loaded = query.data?.lookback;
  useEffect(hideToast, []);
  return (
    <>
      <ScreenHeader title={`${hen.name}’s year`}>
        {loaded?.hasEntries && (
          <View style={styles.action}>
            <IconButton
              icon={Share}
              label="Export to PDF"
              variant="outline"
              onPress={() =>
                setExportScope({ kind: 'year', hen, year: loaded.year })
              }
            />
          </View>
        )}
      </ScreenHeader>
      <QueryView query={query} placeholder={<ScreenShimmer />}>
        {({ lookback, years, lastEntryYear }) => {
          const banner = (
            <YearBanner
              hen={hen}
              lookback={lookback}
              years={years}
              onSelectYear={setChosenYear}
            />
          );
          return lookback.hasEntries ? (
            <YearContent hen={hen} lookback={lookback} banner={banner} />
          ) : (
            <ScrollContent>
              {banner}
              <EmptyYear
                hen={hen}
                year={lookback.year}
                lastEntryYear={lastEntryYear}
                onSelectYear={setChosenYear}
              />
            </ScrollContent>
          );
        }}
      </QueryView>
      {exportScope && (
        <ExportSheet scope={exportScope} onClose={() => setExportScope(null)} />
      )}
    </>
  );
}

export function LookbackScreen({ route }: ScreenProps<'Lookback'>) {
  return (
    <HenQueryView henId={route.params.henId}>
      {hen => <HenLookback hen={hen} />}
    </HenQueryView>
  );
}

const styles = StyleSheet.create({
  action: { marginHorizontal: spacing.sm },
});

import type { ReactNode } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { HenGlyph } from '../../components/illustrations/HenGlyph';
import { QueryView } from '../../components/loading/QueryView';
import { ScreenShimmer } from '../../components/loading/Shimmer';
import type { HenProfile } from '../../domain/records';
import { useHen } from '../../hooks/useHens';

interface HenQueryViewProps {
  henId: string;
  children(hen: HenProfile): ReactNode;
}

/** The frame of a screen about one hen. She can be deleted on another phone while it is open. */
export function HenQueryView({ henId, children }: HenQueryViewProps) {
  const query = useHen(henId);
  if (query.data) {
    return <Screen>{children(query.data)}</Screen>;
  }
  return (
    <Screen>
      <ScreenHeader />
      <QueryView query={query} placeholder={<ScreenShimmer />}>
        {() => (
          <EmptyState
            icon={HenGlyph}
            title="She is no longer here"
            message="This hen has been deleted from your journal."
          />
        )}
      </QueryView>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useCallback } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { Screen } from '../../components/common/Screen';
import { TabScreenHeader } from '../../components/common/TabScreenHeader';
import { QueryView } from '../../components/loading/QueryView';
import { ScreenShimmer } from '../../components/loading/Shimmer';
import { APP_NAME } from '../../constants/labels';
import { Routes } from '../../constants/routes';
import { useFlock } from '../../hooks/useHens';
import { FlockGrid } from './FlockGrid';
import { FlockInvitation } from './FlockInvitation';

interface FlockHeaderProps {
  hasHens: boolean;
  onAddHen(): void;
}

const FlockHeader = memo(function FlockHeader({
  hasHens,
  onAddHen,
}: FlockHeaderProps) {
  return (
    <TabScreenHeader
      title="Your flock"
      caption={hasHens ? undefined : APP_NAME}
    >
      {hasHens && (
        <IconButton
          icon={Plus}
          label="Add a hen"
          variant="primary"
          onPress={onAddHen}
        />
      )}
    </TabScreenHeader>
  );
});

export function FlockScreen() {
  const navigation = useNavigation();
  const query = useFlock();
  const hasHens =
    query.data !== undefined &&
    query.data.activeHens.length + query.data.archivedHens.length > 0;
  const openHenForm = useCallback(
    () => navigation.navigate(Routes.HenForm, {}),
    [navigation],
  );
  return (
    <Screen>
      <FlockHeader hasHens={hasHens} onAddHen={openHenForm} />
      <QueryView query={query} placeholder={<ScreenShimmer />}>
        {flock =>
          hasHens ? (
            <FlockGrid flock={flock} />
          ) : (
            <FlockInvitation onAddHen={openHenForm} />
          )
        }
      </QueryView>
    </Screen>
  );
}

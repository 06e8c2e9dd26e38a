import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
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

export function FlockScreen() {
  const navigation = useNavigation();
  const query = useFlock();
  const hasHens =
    query.data !== undefined &&
    query.data.activeHens.length + query.data.archivedHens.length > 0;
  const openHenForm = (): void => navigation.navigate(Routes.HenForm, {});
  return (
    <Screen>
      <TabScreenHeader
        title="Your flock"
        caption={hasHens ? undefined : APP_NAME}
      >
        {hasHens && (
          <IconButton
            icon={Plus}
            label="Add a hen"
            variant="primary"
            onPress={openHenForm}
          />
        )}
      </TabScreenHeader>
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

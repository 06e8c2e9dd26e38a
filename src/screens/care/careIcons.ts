import Cherry from 'lucide-react-native/icons/cherry';
import Wheat from 'lucide-react-native/icons/wheat';
import Wind from 'lucide-react-native/icons/wind';
import type { IconComponent } from '../../components/common/icon';
import type { CareType } from '../../domain/records';

export const CARE_ICONS: Record<CareType, IconComponent> = {
  feed: Wheat,
  treat: Cherry,
  dustBath: Wind,
};

import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import Layers from 'lucide-react-native/icons/layers';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { IconComponent } from '../../components/common/icon';
import type { ChoreKind } from '../../domain/records';

export const CHORE_ICONS: Record<ChoreKind, IconComponent> = {
  runClean: BrushCleaning,
  bedding: Layers,
  predatorCheck: ShieldCheck,
};

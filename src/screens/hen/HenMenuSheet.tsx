import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { ListRow } from '../../components/cards/ListRow';
import { RowGroup } from '../../components/cards/RowGroup';
import { Sheet } from '../../components/popups/Sheet';
import { Routes } from '../../constants/routes';
import type { HenProfile } from '../../domain/records';
import { ArchivePrompt } from './ArchivePrompt';
import { DeleteHenPrompt } from './DeleteHenPrompt';

interface HenMenuSheetProps {
  hen: HenProfile;
  onClose(): void;
}

export function HenMenuSheet({ hen, onClose }: HenMenuSheetProps) {
  const navigation = useNavigation();
  const [step, setStep] = useState<'menu' | 'archive' | 'delete'>('menu');

  function openHenForm(): void {
    onClose();
    navigation.navigate(Routes.HenForm, { hen });
  }

  return (
    <Sheet onClose={onClose}>
      {step === 'menu' && (
        <RowGroup>
          <ListRow
            icon={Pencil}
            title="Edit"
            subtitle="Photo, name, breed and notes"
            onPress={openHenForm}
          />
          {hen.status === 'active' && (
            <ListRow
              icon={Archive}
              surface="moultSurface"
              title="Archive"
              subtitle="When she has died or been rehomed"
              onPress={() => setStep('archive')}
            />
          )}
          <ListRow
            icon={Trash}
            surface="destructiveSurface"
            title="Delete"
            titleColor="destructive"
            subtitle="With all her entries and photos"
            onPress={() => setStep('delete')}
          />
        </RowGroup>
      )}
      {step === 'archive' && <ArchivePrompt hen={hen} onClose={onClose} />}
      {step === 'delete' && (
        <DeleteHenPrompt
          hen={hen}
          onArchive={() => setStep('archive')}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}

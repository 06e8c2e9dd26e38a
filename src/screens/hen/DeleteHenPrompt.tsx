import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/buttons/Button';
import { HenPortrait } from '../../components/common/HenPortrait';
import { DeletePrompt } from '../../components/popups/DeletePrompt';
import { showToast } from '../../components/popups/toast';
import { formatCount } from '../../domain/numbers';
import type { HenProfile } from '../../domain/records';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useHenContentCounts } from '../../hooks/useHens';
import type { HenContentCounts } from '../../services/henService';

interface DeleteHenPromptProps {
  hen: HenProfile;
  onArchive(): void;
  onClose(): void;
}

function describeLoss({
  entryCount = 0,
  photoCount = 0,
}: Partial<HenContentCounts> = {}): string {
  const contents = [
    entryCount > 0 && formatCount(entryCount, 'entry', 'entries'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ].filter(Boolean);
  return contents.length > 0
    ? `Her ${contents.join(
        ' and ',
      )} will go with her, and this cannot be undone.`
    : 'This cannot be undone.';
}

export function DeleteHenPrompt({
  hen,
  onArchive,
  onClose,
}: DeleteHenPromptProps) {
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord();
  const loss = describeLoss(useHenContentCounts(hen.id).data);
  const isActive = hen.status === 'active';

  async function deleteHen(): Promise<void> {
    await deleteRecord({ type: 'hen', id: hen.id });
    onClose();
    navigation.goBack();
    showToast({ message: `${hen.name} has been deleted` });
  }

  return (
    <DeletePrompt
      illustration={<HenPortrait hen={hen} size={84} />}
      title={`Delete ${hen.name}?`}
      message={isActive ? `${loss} Archiving keeps her story.` : loss}
      confirmLabel={`Delete ${hen.name}`}
      onConfirm={deleteHen}
      onCancel={onClose}
    >
      {isActive && (
        <Button
          label="Archive instead"
          variant="secondary"
          onPress={onArchive}
        />
      )}
    </DeletePrompt>
  );
}

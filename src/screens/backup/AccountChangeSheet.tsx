import Combine from 'lucide-react-native/icons/combine';
import { Button } from '../../components/buttons/Button';
import { IconTile } from '../../components/cards/IconTile';
import { Notice } from '../../components/common/Notice';
import { Sheet } from '../../components/popups/Sheet';
import { SheetIntro } from '../../components/popups/SheetIntro';
import { useSignInRequest } from '../../hooks/useSignInRequest';
import type { VerifiedSignIn } from '../../services/sync/account';

interface AccountChangeSheetProps {
  signIn: VerifiedSignIn;
  /** A rejection is shown in the sheet. */
  onConfirm(): Promise<void>;
  onCancel(): void;
}

function describeAccountChange({ email, previousAccount }: VerifiedSignIn) {
  const previousEmail = previousAccount?.email ?? 'another account';
  // An address gets a new account after its old one is deleted.
  if (previousEmail === email) {
    return {
      title: 'Start a new backup?',
      message: `The backup that this phone used for ${email} has since been deleted. If you continue, the journal on this phone goes into the new one.`,
    };
  }
  return {
    title: 'Use a different account?',
    message: `This phone last backed up to ${previousEmail}. If you continue, its journal is merged with the backup for ${email}. The earlier backup stays as it is.`,
  };
}

export function AccountChangeSheet({
  signIn,
  onConfirm,
  onCancel,
}: AccountChangeSheetProps) {
  const request = useSignInRequest();
  return (
    <Sheet onClose={onCancel}>
      <SheetIntro
        illustration={
          <IconTile icon={Combine} surface="moultSurface" size={60} />
        }
        {...describeAccountChange(signIn)}
      />
      {request.errorMessage !== undefined && (
        <Notice message={request.errorMessage} />
      )}
      <Button
        label="Continue"
        isBusy={request.isBusy}
        onPress={() => request.run(onConfirm)}
      />
      <Button label="Cancel" variant="quiet" onPress={() => onCancel()} />
    </Sheet>
  );
}

import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useBackupController } from '../../context/BackupContext';
import { useBackupState } from '../../hooks/useBackup';
import { useCodeSender } from '../../hooks/useCodeSender';
import type { ScreenProps } from '../../navigation/routeParams';
import type { VerifiedSignIn } from '../../services/sync/account';
import { AccountChangeSheet } from './AccountChangeSheet';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { purpose } = route.params;
  const controller = useBackupController();
  const { status, email: storedEmail } = useBackupState();
  const codeSender = useCodeSender();
  const [step, setStep] = useState<'email' | 'code'>('email');
  const [email, setEmail] = useState(
    status === 'signInRequired' ? storedEmail ?? '' : '',
  );
  const [unconfirmedSignIn, setUnconfirmedSignIn] =
    useState<VerifiedSignIn | null>(null);

  function showCodeStep(nextEmail: string): void {
    setEmail(nextEmail);
    setStep('code');
  }

  function showEmailStep(): void {
    setUnconfirmedSignIn(null);
    setStep('email');
  }

  async function completeSignIn(signIn: VerifiedSignIn): Promise<void> {
    await controller.completeSignIn(signIn);
    if (purpose === 'restore') {
      await controller.restore();
    }
    setUnconfirmedSignIn(null);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function verifyCode(code: string): Promise<void> {
    const signIn = await controller.verifyCode(email, code);
    // Closing the screen during the request cancels the sign-in.
    if (!navigation.isFocused()) {
      return;
    }
    Keyboard.dismiss();
    if (signIn.previousAccount === null) {
      await completeSignIn(signIn);
    } else {
      setUnconfirmedSignIn(signIn);
    }
  }

  return (
    <>
      {step === 'email' ? (
        <EmailStep
          purpose={purpose}
          initialEmail={email}
          codeSender={codeSender}
          onContinue={showCodeStep}
        />
      ) : (
        <CodeStep
          email={email}
          codeSender={codeSender}
          onVerify={verifyCode}
          onChangeEmail={showEmailStep}
        />
      )}
      {unconfirmedSignIn && (
        <AccountChangeSheet
          signIn={unconfirmedSignIn}
          onConfirm={() => completeSignIn(unconfirmedSignIn)}
          onCancel={showEmailStep}
        />
      )}
    </>
  );
}

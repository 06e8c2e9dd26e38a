import { useState } from 'react';
import { hasErrorKind } from '../../api/backupApiError';
import { Button } from '../../components/buttons/Button';
import { Field } from '../../components/inputs/Field';
import { RuleError } from '../../domain/ruleError';
import { CODE_LENGTH } from '../../domain/signInCode';
import type { CodeSender } from '../../hooks/useCodeSender';
import { useSignInRequest } from '../../hooks/useSignInRequest';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { SignInFrame } from './SignInFrame';

interface CodeStepProps {
  email: string;
  codeSender: CodeSender;
  /** A rejection is shown beside the field. */
  onVerify(code: string): Promise<void>;
  onChangeEmail(): void;
}

export function CodeStep({
  email,
  codeSender,
  onVerify,
  onChangeEmail,
}: CodeStepProps) {
  const request = useSignInRequest();
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);

  function verifyCode(enteredCode: string): void {
    request.run(
      async () => {
        if (enteredCode.length < CODE_LENGTH) {
          throw new RuleError('Enter all six digits from the e-mail.');
        }
        await onVerify(enteredCode);
      },
      error => {
        // After a network failure the code is still good, so only a refused one is cleared.
        if (hasErrorKind(error, 'unauthorised')) {
          setCode('');
        }
      },
    );
  }

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    request.clearError();
    if (nextCode.length === CODE_LENGTH && nextCode !== code) {
      verifyCode(nextCode);
    }
  }

  function resendCode(): void {
    request.run(async () => {
      await codeSender.sendCode(email);
      setCode('');
      setIsResent(true);
    });
  }

  return (
    <SignInFrame
      title="Check your inbox"
      message={`Enter the code sent to ${email}.`}
      submitLabel="Sign in"
      isBusy={request.isBusy}
      onSubmit={() => verifyCode(code)}
    >
      <Field
        label="Six-digit code"
        hint={
          isResent
            ? 'A new code is on its way. The earlier one no longer works.'
            : 'It works for 10 minutes, and may be in your junk folder.'
        }
        error={request.errorMessage}
      >
        <CodeInput
          label="Six-digit code"
          code={code}
          onChange={changeCode}
          onSubmit={() => verifyCode(code)}
        />
      </Field>
      <ResendButton resendAt={codeSender.resendAt} onPress={resendCode} />
      <Button
        label="Use another address"
        variant="quiet"
        isSmall
        disabled={request.isBusy}
        onPress={onChangeEmail}
      />
    </SignInFrame>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { hasErrorKind } from '../../api/backupApiError';
import { Button } from '../../components/buttons/Button';
import { Field } from '../../components/inputs/Field';
import { TextBox } from '../../components/inputs/TextBox';
import { Routes } from '../../constants/routes';
import { RuleError } from '../../domain/ruleError';
import { normaliseEmail } from '../../domain/text';
import type { CodeSender } from '../../hooks/useCodeSender';
import { useSignInRequest } from '../../hooks/useSignInRequest';
import type { RootStackParams } from '../../navigation/routeParams';
import { SignInFrame } from './SignInFrame';

const INTROS = {
  backup: {
    title: 'Back up your journal',
    message:
      'We will e-mail you a six-digit code. If this address already has a backup, it is added to this phone.',
  },
  restore: {
    title: 'Find your backup',
    message:
      'Use the address you backed up with, and we will e-mail you a six-digit code.',
  },
};

interface EmailStepProps {
  purpose: RootStackParams['SignIn']['purpose'];
  initialEmail: string;
  codeSender: CodeSender;
  onContinue(email: string): void;
}

export function EmailStep({
  purpose,
  initialEmail,
  codeSender,
  onContinue,
}: EmailStepProps) {
  const navigation = useNavigation();
  const request = useSignInRequest();
  const [text, setText] = useState(initialEmail);
  // An earlier code is still valid while the server refuses to send another.
  const [isRateLimited, setIsRateLimited] = useState(false);
  const email = normaliseEmail(text);

  function changeText(nextText: string): void {
    setText(nextText);
    setIsRateLimited(false);
    request.clearError();
  }

  function submitEmail(): void {
    request.run(
      async () => {
        // The server decides whether an address is well formed.
        if (email === '') {
          throw new RuleError('Enter your e-mail address.');
        }
        await codeSender.sendCode(email);
        onContinue(email);
      },
      error => setIsRateLimited(hasErrorKind(error, 'rateLimited')),
    );
  }

  return (
    <SignInFrame
      {...INTROS[purpose]}
      submitLabel="Send code"
      isBusy={request.isBusy}
      onSubmit={submitEmail}
    >
      <Field
        label="E-mail address"
        hint="Used only to sign you in. There is no password."
        error={request.errorMessage}
      >
        <TextBox
          aria-label="E-mail address"
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitEmail}
          submitBehavior="submit"
          autoFocus
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
      </Field>
      {isRateLimited && (
        <Button
          label="I already have a code"
          variant="secondary"
          isSmall
          onPress={() => onContinue(email)}
        />
      )}
      <Button
        label="Read the privacy policy"
        variant="quiet"
        isSmall
        onPress={() => navigation.navigate(Routes.PrivacyPolicy)}
      />
    </SignInFrame>
  );
}

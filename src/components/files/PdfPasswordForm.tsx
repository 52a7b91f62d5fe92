import { type ReactNode, useState } from 'react';

import { PillButton } from '@/components/buttons/PillButton';
import { FieldError } from '@/components/form/FieldError';
import { HIDES_VISIBLE_LABEL } from '@/components/form/inputPlatformRules';
import { RowGroup } from '@/components/form/RowGroup';
import { AppText } from '@/components/text/AppText';
import { AppTextInput } from '@/components/text/AppTextInput';

const REJECTION_MESSAGE = 'That password did not open the file. Check it and try again.';

type PdfPasswordFormProps = {
  wasRejected: boolean;
  onSubmit(password: string): void;
};

export function PdfPasswordForm({ wasRejected, onSubmit }: PdfPasswordFormProps): ReactNode {
  const [password, setPassword] = useState('');

  return (
    <>
      <AppText role="heading" variant="title">
        This PDF is locked
      </AppText>
      <AppText color="textSecondary">
        Enter its password to read it. Whoever sent you the file can tell you what it is.
      </AppText>
      <RowGroup footer="Rosemary does not save the password.">
        <>
          <AppText aria-hidden={HIDES_VISIBLE_LABEL} variant="secondary" className="pt-3">
            Password
          </AppText>
          <AppTextInput
            label="Password"
            autoFocus
            secureTextEntry
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
            value={password}
            onChangeText={setPassword}
            onSubmitEditing={() => onSubmit(password)}
          />
          <FieldError message={wasRejected ? REJECTION_MESSAGE : undefined} />
        </>
      </RowGroup>
      <PillButton icon="lock-open-outline" label="Unlock" onPress={() => onSubmit(password)} />
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { FormTextField } from '@/components/ui/TextField';
import type { SignInFlow } from '@/hooks/account/useSignIn';
import { codeFormSchema } from '@/utils/formSchemas';

export function CodeForm({ flow }: { flow: SignInFlow }): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });
  const submitForm = handleSubmit(({ code }) => flow.submitCode(code));
  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label="Sign-in code"
        hint={`We sent 6 digits to ${flow.email}.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void submitForm()}
      />
      <Button title="Continue" isLoading={flow.isPending} onPress={() => void submitForm()} />
      <Row wrap gap="xs">
        <Button
          fill
          isCompact
          variant="plain"
          title="Send a new code"
          onPress={() => flow.requestCode(flow.email)}
        />
        <Button fill isCompact variant="plain" title="Change email" onPress={flow.changeEmail} />
      </Row>
    </>
  );
}

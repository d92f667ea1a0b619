import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CONSTRAINTS } from '../../api/constraints';
import { Note } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { normalizeWidth } from '../../domain/text';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useServices } from '../../services/services';
import { ResendButton } from './ResendButton';

function parseCode(text: string): string | undefined {
  const code = normalizeWidth(text).replace(/\s/g, '');
  return new RegExp(CONSTRAINTS.CodeVerification.code.pattern).test(code) ? code : undefined;
}

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { api, session } = useServices();
  const getFailureMessage = useFailureMessage();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const verification = api.useMutation('post', '/auth/code/verify', {
    onMutate: () => setErrorMessage(undefined),
    onSuccess: session.start,
    onError: (error) => setErrorMessage(getFailureMessage(error)),
  });

  function submitCode(typedText: string): void {
    const code = parseCode(typedText);
    if (!code) setErrorMessage(t('auth.code.malformed'));
    else if (!verification.isPending) verification.mutate({ body: { email, code } });
  }

  function handleTextChange(typedText: string): void {
    setText(typedText);
    setErrorMessage(undefined);
    if (parseCode(typedText)) submitCode(typedText);
  }

  return (
    <Screen header={<ScreenHeader leading="back" />} offlineMessage={null}>
      <ScrollContent>
        <IconTile icon="mail" size={56} />
        <Text role="heading" variant="title">
          {t('auth.code.title')}
        </Text>
        <Text color="secondary">{t('auth.code.message', { email })}</Text>
        <Card className="my-2 gap-3">
          <TextField
            label={t('auth.code.label')}
            value={text}
            error={errorMessage}
            onChangeText={handleTextChange}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            style={{ fontSize: 26, fontWeight: '700', letterSpacing: 8, textAlign: 'center' }}
          />
          <Button
            label={t('auth.code.submit')}
            isBusy={verification.isPending}
            onPress={() => submitCode(text)}
          />
          <ResendButton email={email} />
        </Card>
        <Note icon="info" message={t('auth.code.hint')} />
      </ScrollContent>
    </Screen>
  );
}

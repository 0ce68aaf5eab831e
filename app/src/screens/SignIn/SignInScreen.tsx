import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { CodeStep, type CodeRequest } from './CodeStep';
import { EmailStep } from './EmailStep';

export default function SignInScreen() {
  const { t } = useTranslation();
  const [request, setRequest] = useState<CodeRequest | null>(null);
  const [hasCode, setHasCode] = useState(false);
  return (
    <Screen scroll back={false} title={t('common.appName')}>
      {request && hasCode ? (
        <CodeStep {...request} onBack={() => setHasCode(false)} />
      ) : (
        <EmailStep
          lastEmail={request?.email ?? ''}
          onSent={sent => {
            setRequest(sent);
            setHasCode(true);
          }}
        />
      )}
    </Screen>
  );
}

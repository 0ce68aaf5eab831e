import { useState } from 'react';
import { CodeStep, type CodeRequest } from './CodeStep';
import { EmailStep } from './EmailStep';
import { Welcome } from './Welcome';

export default function SignInScreen() {
  const [request, setRequest] = useState<CodeRequest | null>(null);
  const [hasCode, setHasCode] = useState(false);
  return (
    <Welcome>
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
    </Welcome>
  );
}

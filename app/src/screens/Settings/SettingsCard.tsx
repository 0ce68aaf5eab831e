import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';

interface Props {
  title: string;
  children: ReactNode;
}

export function SettingsCard({ title, children }: Props) {
  return (
    <Card>
      <AppText role="heading" size={18} weight="bold">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

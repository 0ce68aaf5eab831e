import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Heading';

interface Props {
  title: string;
  children: ReactNode;
}

export function SettingsCard({ title, children }: Props) {
  return (
    <Card>
      <Heading>{title}</Heading>
      {children}
    </Card>
  );
}

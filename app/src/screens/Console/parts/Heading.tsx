import { AppText } from '../../../components/AppText';

export function Heading({ children }: { children: string }) {
  return (
    <AppText role="heading" size={18} weight="bold">
      {children}
    </AppText>
  );
}

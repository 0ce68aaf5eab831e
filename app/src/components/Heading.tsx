import { AppText, type AppTextProps } from './AppText';

/** The title of a section of a screen. */
export function Heading(props: AppTextProps) {
  return <AppText role="heading" size={18} weight="bold" {...props} />;
}

import { useController, type FieldValues } from 'react-hook-form';
import { Choice } from './Choice';
import type { FormFieldProps } from './FormText';
import type { ChoiceProps } from './Tabs';

export function FormChoice<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output> & {
  label: string;
  options: ChoiceProps<string | number>['options'];
}) {
  const { field } = useController({ control, name });
  return <Choice {...props} value={field.value} onChange={field.onChange} />;
}

import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { FormTextField } from '@/shared/ui/form/FormTextField';
import { impliedTitle, type StopValues } from '../model/stopForm';

interface TitleFieldProps {
  control: Control<StopValues>;
  placeholder: string;
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
}

/** Shows what the item will be called if nothing is typed. */
export function TitleField({ placeholder, ...props }: TitleFieldProps): ReactNode {
  const [ride, placeName, toName] = useWatch({
    control: props.control,
    name: ['ride', 'placeName', 'toName'],
  });
  return (
    <FormTextField
      {...props}
      name="title"
      label="Title"
      placeholder={impliedTitle({ ride, placeName, toName }) || placeholder}
    />
  );
}

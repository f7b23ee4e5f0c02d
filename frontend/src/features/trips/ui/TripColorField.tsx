import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { tripColor } from '@/shared/theme/tripColor';
import { Field } from '@/shared/ui/Field';
import { Icon } from '@/shared/ui/Icon';
import { Touchable } from '@/shared/ui/Touchable';
import type { TripForm } from '../model/tripForm';

const COLOR_NAMES = ['Red', 'Teal', 'Blue', 'Purple', 'Amber', 'Green'];
const LABEL = 'Cover and calendar colour';

export function TripColorField({ form }: { form: TripForm }): ReactNode {
  const { field } = useController({ control: form.control, name: 'colorIndex' });
  return (
    <Field label={LABEL}>
      <View role="radiogroup" aria-label={LABEL} className="-mx-1 -mt-1 flex-row flex-wrap gap-1">
        {COLOR_NAMES.map((name, index) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={index === field.value}
            onPress={() => field.onChange(index)}
            className="rounded-full p-1"
          >
            <View
              className="h-9 w-9 items-center justify-center rounded-full"
              style={{ backgroundColor: tripColor(index).base }}
            >
              {index === field.value && <Icon name="check" size={20} tone="white" />}
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

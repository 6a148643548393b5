import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InfoLine } from '@/components/atoms/InfoLine';

type Props = {
  message?: string;
};

export function FieldError({ message }: Props): null | ReactElement {
  if (!message) {
    return null;
  }
  return (
    <View accessible aria-live="polite" role="alert">
      <InfoLine color="danger" icon={CircleAlert} size="small" text={message} />
    </View>
  );
}

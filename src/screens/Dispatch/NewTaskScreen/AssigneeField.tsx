import type { ReactElement } from 'react';

import { NearestMembers } from '@/components/organisms/RecipientPicker/NearestMembers';
import type { RecipientSelection } from '@/hooks/dispatch/useRecipientSelection';

import { useFormTarget } from '../useFormTarget';

type Props = { selection: RecipientSelection };

export function AssigneeField({ selection }: Props): ReactElement {
  const target = useFormTarget();
  return <NearestMembers selection={selection} target={target} />;
}

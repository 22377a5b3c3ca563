import type { ReactElement } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { DateTimeInputProps } from '@/service/device/types';
import { ListRow } from './ListRow';

export function DateTimeRow(props: DateTimeInputProps): ReactElement {
  const { DateTimeInput } = useServices();
  return (
    <ListRow title={props.label}>
      <DateTimeInput {...props} />
    </ListRow>
  );
}

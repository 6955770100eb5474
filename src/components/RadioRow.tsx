import type { ComponentProps } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

export function RadioRow({
  isSelected,
  ...rowProps
}: ComponentProps<typeof ListRow> & { isSelected: boolean }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          tone={isSelected ? 'brand' : 'neutral'}
        />
      }
      {...rowProps}
    />
  );
}

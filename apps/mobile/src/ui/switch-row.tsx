import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { ListRow } from './list-row.tsx';
import { useColors } from './theme.ts';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, description, value, disabled, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      title={label}
      subtitle={description}
      trailing={
        <Switch
          accessible
          aria-label={label}
          aria-checked={value}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          hitSlop={12}
          thumbColor={colors.switchThumb}
          trackColor={{ false: colors.inputBorder, true: colors.switchTrack }}
          ios_backgroundColor={colors.inputBorder}
        />
      }
    />
  );
}

import type { ReactNode } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { t } from '@/utils/locale';

interface TorchButtonProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function TorchButton({ isOn, onChange }: TorchButtonProps): ReactNode {
  return (
    <IconButton
      icon="flashlight"
      label={t(isOn ? 'scanner.torchOff' : 'scanner.torchOn')}
      variant={isOn ? 'primary' : 'onCamera'}
      onPress={() => onChange(!isOn)}
    />
  );
}

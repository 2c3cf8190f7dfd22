import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import type { CameraAccess } from '@/hooks/useCameraAccess';
import { t } from '@/utils/locale';

interface CameraAccessProps {
  access: CameraAccess;
}

/** Explains why the camera is not running. */
export function CameraAccessMessage({ access: { status } }: CameraAccessProps): ReactNode {
  if (status === 'granted') return null;
  return (
    <EmptyState
      icon={status === 'undetermined' ? 'camera-outline' : 'camera-off-outline'}
      tone={status === 'undetermined' ? 'primary' : 'warning'}
      title={t(`scanner.${status}.title`)}
      message={t(`scanner.${status}.message`)}
    />
  );
}

/** The action that gets the camera running. */
export function CameraAccessButton({
  access: { status, resolveAccess },
}: CameraAccessProps): ReactNode {
  if (status === 'granted') return null;
  return <Button label={t(`scanner.${status}.action`)} onPress={resolveAccess} />;
}

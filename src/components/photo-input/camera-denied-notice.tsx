import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { Notice } from '@/components/ui/notice';
import { useLocale } from '@/lib/i18n/use-locale';
import { useServices } from '@/services/services';

interface CameraDeniedNoticeProps {
  /** A compact button that needs no camera. */
  alternative?: ReactNode;
}

export function CameraDeniedNotice({ alternative }: CameraDeniedNoticeProps) {
  const { t } = useLocale();
  const { openSystemSettings } = useServices();
  return (
    <Notice
      status="warning"
      icon={CameraOff}
      title={t('photoInput.denied.title')}
      message={t('photoInput.denied.message')}
    >
      <Column gap="sm">
        {alternative}
        <Button
          label={t('photoInput.denied.openSettings')}
          variant="secondary"
          compact
          onPress={openSystemSettings}
        />
      </Column>
    </Notice>
  );
}

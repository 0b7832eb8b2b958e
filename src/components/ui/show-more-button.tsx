import { useLocale } from '@/lib/i18n/use-locale';

import { Button, type ButtonProps } from './button';

export function ShowMoreButton(props: Omit<ButtonProps, 'label'>) {
  const { t } = useLocale();
  return <Button label={t('common.showMore')} variant="secondary" {...props} />;
}

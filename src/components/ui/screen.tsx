import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/lib/i18n/use-locale';
import { navigateBack } from '@/lib/navigation';
import { sizes } from '@/theme/sizes';

import { IconButton } from './icon-button';
import { Row } from './row';
import { type ScreenContentProps, ScreenLayout } from './screen-layout';
import { Text } from './text';

interface ScreenProps extends ScreenContentProps {
  title: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

/** A pushed screen, with a back button and a centered title. */
export function Screen({ title, actions, ...contentProps }: ScreenProps) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const header = (
    <Row>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigateBack} />
      <Text role="heading" variant="bodyStrong" align="center" numberOfLines={2} grow>
        {title}
      </Text>
      <Row style={styles.actions}>{actions}</Row>
    </Row>
  );
  return <ScreenLayout header={header} bottomInset={insets.bottom} {...contentProps} />;
}

const styles = StyleSheet.create({ actions: { minWidth: sizes.touchTarget } });

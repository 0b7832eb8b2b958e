import { View } from 'react-native';

import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/lib/auth/use-account';
import { useLocale } from '@/lib/i18n/use-locale';
import { radius } from '@/theme/radius';
import { sizes } from '@/theme/sizes';
import { createThemedStyles } from '@/theme/use-theme';

export function AccountIdentity() {
  const { t } = useLocale();
  const styles = useStyles();
  const { email } = useAccount();
  return (
    <Row gap="md">
      <View aria-hidden style={styles.avatar}>
        <Text variant="figure" maxFontSizeMultiplier={1}>
          {email.charAt(0).toUpperCase()}
        </Text>
      </View>
      <Column grow>
        <Text variant="small" tone="muted">
          {t('account.signedInAs')}
        </Text>
        <Text variant="bodyMedium" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
}));

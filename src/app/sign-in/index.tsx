import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmailForm } from '@/components/auth/email-form';
import { SignInArtwork } from '@/components/auth/sign-in-artwork';
import { sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';
import { useIsTablet } from '@/theme/use-theme';

export default function SignInScreen() {
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const isFocused = useIsFocused();
  return (
    <KeyboardAwareScrollView
      // Keeps the button below the field above the keyboard too.
      bottomOffset={sizes.control + spacing.xxxl}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.grow, isTablet && styles.sideBySide]}
    >
      {isFocused && !isTablet && <StatusBar style="light" />}
      <View style={isTablet ? styles.half : styles.grow}>
        <SignInArtwork />
      </View>
      <View style={isTablet && styles.half}>
        <View style={[isTablet ? styles.tabletForm : styles.form, { marginBottom: insets.bottom }]}>
          <EmailForm />
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1, justifyContent: 'center' },
  form: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  tabletForm: { padding: spacing.xxxl },
});

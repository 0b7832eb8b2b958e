import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmailForm } from '@/components/auth/email-form';
import { SignInArtwork } from '@/components/auth/sign-in-artwork';
import { useContentStyle } from '@/components/ui/use-content-style';
import { sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';
import { useIsTablet } from '@/theme/use-theme';

export default function SignInScreen() {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isSideBySide = useIsTablet() && width > height;
  const contentStyle = useContentStyle('form');
  const formStyle = isSideBySide ? styles.sideForm : [styles.form, contentStyle];
  const isFocused = useIsFocused();
  return (
    <KeyboardAwareScrollView
      // Keeps the button below the field above the keyboard too.
      bottomOffset={sizes.control + spacing.xxxl}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.grow, isSideBySide && styles.sideBySide]}
    >
      {isFocused && !isSideBySide && <StatusBar style="light" />}
      <View style={isSideBySide ? styles.half : styles.grow}>
        <SignInArtwork />
      </View>
      <View style={isSideBySide && styles.half}>
        <View style={[formStyle, { marginBottom: insets.bottom }]}>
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
  form: { paddingVertical: spacing.xl },
  sideForm: { padding: spacing.xxxl },
});

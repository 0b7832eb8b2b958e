import { SignOutButton } from '@/components/account/sign-out-button';
import { PrivacySummaryCard } from '@/components/legal/privacy-summary-card';
import { AboutSection } from '@/components/settings/about-section';
import { AppVersion } from '@/components/settings/app-version';
import { DataSection } from '@/components/settings/data-section';
import { GeneralSection } from '@/components/settings/general-section';
import { Screen } from '@/components/ui/screen';
import { SplitLayout } from '@/components/ui/split-layout';
import { useLocale } from '@/lib/i18n/use-locale';

export default function SettingsScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('settings.title')} width="wide">
      <SplitLayout
        primary={
          <>
            <GeneralSection />
            <PrivacySummaryCard />
          </>
        }
        secondary={
          <>
            <DataSection />
            <AboutSection />
            <SignOutButton />
          </>
        }
      />
      <AppVersion />
    </Screen>
  );
}

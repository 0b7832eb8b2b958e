import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { AuditPlanFormScreen } from '@/components/audits/audit-plan-form-screen';
import { TemplateList } from '@/components/audits/template-list';
import { MissingFleetScreen } from '@/components/fleet/missing-fleet-screen';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import type { AuditTemplate } from '@/lib/api/generated';
import { buildAuditTemplateInput } from '@/lib/audits/audit-forms';
import { useCanEditAudits } from '@/lib/audits/use-audits';
import { getOnlyVehicleId, useFleetVehicles } from '@/lib/fleet/fleet-vehicles';
import { useLocale } from '@/lib/i18n/use-locale';

export default function NewAuditPlanScreen() {
  const params = useLocalSearchParams<{ vehicleId?: string }>();
  const vehicles = useFleetVehicles();
  const vehicleId = params.vehicleId ?? getOnlyVehicleId(vehicles);
  const locale = useLocale();
  const { t } = locale;
  // Undefined until the user has chosen; null for their own checklist.
  const [template, setTemplate] = useState<AuditTemplate | null>();
  if (!useCanEditAudits()) return <MissingFleetScreen />;

  if (template !== undefined) {
    return (
      <AuditPlanFormScreen
        template={template}
        input={buildAuditTemplateInput(template, vehicleId ? [vehicleId] : [], locale)}
      />
    );
  }
  return (
    <Screen title={t('audits.add')}>
      <Section title={t('audits.form.chooseTemplate')} gap="xs">
        <TemplateList onSelect={setTemplate} />
      </Section>
    </Screen>
  );
}

import { AiNotice } from '@/components/research/ai-notice';
import { ResultScreen } from '@/components/research/result-screen';
import type { ResearchRecord, WarningLightResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { buildWarningLightDocument } from '@/lib/warning-light/presentation';

import { LightDetails } from './light-details';

interface WarningLightResultScreenProps {
  research: ResearchRecord;
  result: WarningLightResult;
}

export function WarningLightResultScreen({ research, result }: WarningLightResultScreenProps) {
  const locale = useLocale();
  return (
    <ResultScreen
      research={research}
      buildDocument={() => buildWarningLightDocument(result, locale)}
    >
      {result.lights.map((light, index) => (
        <LightDetails key={index} light={light} />
      ))}
      <AiNotice message={locale.t('warningLight.disclaimer')} />
    </ResultScreen>
  );
}

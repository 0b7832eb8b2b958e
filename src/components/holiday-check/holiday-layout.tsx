import { type ReactNode, useState } from 'react';

import { Row } from '@/components/ui/row';
import { Separator } from '@/components/ui/separator';
import { SplitLayout } from '@/components/ui/split-layout';
import { useLocale } from '@/lib/i18n/use-locale';
import { useIsTablet } from '@/theme/use-theme';

import { ViewOption } from './view-option';

const VIEW_NAMES = ['findings', 'issues', 'checklist'] as const;

type ViewName = (typeof VIEW_NAMES)[number];

interface HolidayLayoutProps {
  header: ReactNode;
  views: Record<ViewName, { figure: string; content: ReactNode }>;
}

/** Shows one view at a time on a phone, and all of them on a tablet. */
export function HolidayLayout({ header, views }: HolidayLayoutProps) {
  const { t } = useLocale();
  const isTablet = useIsTablet();
  const [selectedName, setSelectedName] = useState<ViewName>('findings');
  if (isTablet) {
    return (
      <SplitLayout
        primary={
          <>
            {header}
            {views.findings.content}
          </>
        }
        secondary={
          <>
            {views.issues.content}
            <Separator />
            {views.checklist.content}
          </>
        }
      />
    );
  }
  return (
    <>
      {header}
      <Row role="radiogroup" aria-label={t('research.kinds.holiday')} align="stretch">
        {VIEW_NAMES.map((name) => (
          <ViewOption
            key={name}
            label={t(`holidayCheck.views.${name}`)}
            figure={views[name].figure}
            isSelected={name === selectedName}
            onPress={() => setSelectedName(name)}
          />
        ))}
      </Row>
      {views[selectedName].content}
    </>
  );
}

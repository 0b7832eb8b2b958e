import { type ReactNode, useState } from 'react';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { SplitLayout } from '@/components/ui/split-layout';
import { useLocale } from '@/lib/i18n/use-locale';
import { useIsTablet } from '@/theme/use-theme';

const VIEW_NAMES = ['findings', 'issues', 'checklist'] as const;

type ViewName = (typeof VIEW_NAMES)[number];

/** Shows one view at a time on a phone, and all of them on a tablet. */
export function HolidayLayout(views: Record<ViewName, ReactNode>) {
  const { t } = useLocale();
  const isTablet = useIsTablet();
  const [selectedName, setSelectedName] = useState<ViewName>('findings');
  if (isTablet) {
    return (
      <SplitLayout
        primary={
          <>
            {views.findings}
            {views.issues}
          </>
        }
        secondary={views.checklist}
      />
    );
  }
  return (
    <>
      <SegmentedControl<ViewName>
        label={t('research.kinds.holiday')}
        options={VIEW_NAMES.map((name) => ({
          value: name,
          label: t(`holidayCheck.views.${name}`),
        }))}
        value={selectedName}
        onChange={setSelectedName}
      />
      {views[selectedName]}
    </>
  );
}

import { FormTextField } from '@/components/forms/form-text-field';
import { Breakdown } from '@/components/tools/breakdown';
import { BreakdownRow } from '@/components/tools/breakdown-row';
import { FieldPair } from '@/components/tools/field-pair';
import { TyreSizeDrawing } from '@/components/tools/technical/tyre-size-drawing';
import { ToolScreen } from '@/components/tools/tool-screen';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatDifference, formatQuantity } from '@/lib/tools/format';
import { createTyreSizeSchema } from '@/lib/tools/technical/forms';
import { compareTyreSizes, TYRE_SIZE_SOURCE } from '@/lib/tools/technical/tyre-size';
import { useToolForm } from '@/lib/tools/use-tool-form';

const DIMENSIONS = ['diameterMm', 'circumferenceMm', 'sidewallMm', 'widthMm'] as const;
const SIZE_MASK = [/\d/, /\d/, /\d/, '/', /\d/, /\d/, ' ', 'R', /\d/, /\d/];

export default function TyreSizeScreen() {
  const locale = useLocale();
  const { t } = locale;
  const { control, input, isValid } = useToolForm(createTyreSizeSchema(locale), {
    original: '205/55 R16',
    replacement: '225/45 R18',
  });
  const { original, replacement, ...change } = compareTyreSizes(input.original, input.replacement);
  const originalLabel = t('tools.tyreSize.original');
  const replacementLabel = t('tools.tyreSize.replacement');
  const formatLength = (millimeters: number) => formatQuantity(locale, millimeters, 'mm', 1);
  const sizeProps = {
    control,
    mask: SIZE_MASK,
    inputMode: 'numeric',
    selectTextOnFocus: true,
  } as const;

  return (
    <ToolScreen
      toolId="tyre-size"
      isValid={isValid}
      result={{
        label: t('tools.tyreSize.result'),
        value: formatDifference(locale, change.deviationPercent, '%', 2),
      }}
      figures={[
        {
          label: t('tools.tyreSize.speed'),
          value: formatQuantity(locale, change.speedAt100Kmh, 'km/h', 1),
        },
      ]}
      drawing={
        <TyreSizeDrawing
          tyres={[
            { ...original, label: originalLabel },
            { ...replacement, label: replacementLabel },
          ]}
        />
      }
      details={
        <Breakdown notes={[t('tools.tyreSize.speedNote'), t('tools.tyreSize.approvalNote')]}>
          {DIMENSIONS.map((name) => (
            <BreakdownRow
              key={name}
              label={t(`tools.tyreSize.dimensions.${name}`)}
              detail={`${formatLength(original[name])} → ${formatLength(replacement[name])}`}
              value={formatDifference(locale, replacement[name] - original[name], 'mm', 1)}
            />
          ))}
          <BreakdownRow
            label={t('tools.tyreSize.rideHeight')}
            value={formatDifference(locale, change.rideHeightChangeMm, 'mm', 1)}
          />
        </Breakdown>
      }
      sources={[TYRE_SIZE_SOURCE]}
    >
      <FieldPair>
        <FormTextField {...sizeProps} name="original" label={originalLabel} />
        <FormTextField {...sizeProps} name="replacement" label={replacementLabel} />
      </FieldPair>
    </ToolScreen>
  );
}

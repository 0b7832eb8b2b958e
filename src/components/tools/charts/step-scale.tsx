import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { Status } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { useColors } from '@/theme/use-theme';

interface StepScaleProps {
  labels: readonly string[];
  /** The number of steps that are filled, from the left. */
  reachedCount: number;
  status: Status;
}

/** Repeats a result that the screen also states as text. */
export function StepScale({ labels, reachedCount, status }: StepScaleProps) {
  const colors = useColors();
  return (
    <Row aria-hidden gap="xs" align="flex-start">
      {labels.map((label, index) => {
        const isLastReached = index === reachedCount - 1;
        const backgroundColor = index < reachedCount ? colors[status].solid : colors.fillStrong;
        return (
          <Column key={label} gap="xs" grow>
            <View style={[styles.step, { backgroundColor }]} />
            <Text
              variant={isLastReached ? 'captionMedium' : 'caption'}
              tone={isLastReached ? 'default' : 'muted'}
              align="center"
            >
              {label}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ step: { height: spacing.sm, borderRadius: radius.full } });

import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import type { Status } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { useColors } from '@/theme/use-theme';

import { Column } from './column';
import { Icon } from './icon';
import { Row } from './row';
import { Text } from './text';

export const STATUS_ICONS: Record<Status, LucideIcon> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  status?: Status;
  icon?: LucideIcon;
  /** Actions below the text. */
  children?: ReactNode;
}

export function Notice({ message, title, status = 'neutral', icon, children }: NoticeProps) {
  const colors = useColors();
  const tone = status === 'neutral' ? 'default' : status;

  // VoiceOver and TalkBack do not announce a view for its alert role.
  useEffect(() => {
    if (status === 'danger') AccessibilityInfo.announceForAccessibility(message);
  }, [message, status]);

  return (
    <Column
      gap="md"
      role={status === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[status].fill }]}
    >
      <Row gap="md" align="flex-start">
        <Icon icon={icon ?? STATUS_ICONS[status]} tone={tone} />
        <Column grow>
          {title !== undefined && (
            <Text variant="bodyStrong" tone={tone}>
              {title}
            </Text>
          )}
          <Text variant="small">{message}</Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radius.base },
});

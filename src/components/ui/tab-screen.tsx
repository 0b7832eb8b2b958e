import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '@/theme/sizes';

import { Row } from './row';
import { type ScreenContentProps, ScreenLayout } from './screen-layout';
import { useTabBarInset } from './tab-bar';
import { Text } from './text';

interface TabScreenProps extends ScreenContentProps {
  title: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
}

/** The root screen of a tab, with a large title and room for the floating tab bar. */
export function TabScreen({ title, actions, width = 'wide', ...contentProps }: TabScreenProps) {
  const tabBarInset = useTabBarInset();
  const header = (
    <Row style={styles.header}>
      <Text role="heading" variant="title" numberOfLines={1} grow>
        {title}
      </Text>
      {actions}
    </Row>
  );
  return <ScreenLayout header={header} bottomInset={tabBarInset} width={width} {...contentProps} />;
}

const styles = StyleSheet.create({ header: { minHeight: sizes.touchTarget } });

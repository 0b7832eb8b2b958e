import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui/row';

const MIN_FIELD_WIDTH = 160;

/** Two fields side by side, or one below the other where they would be too narrow. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }) {
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <Row gap="lg" align="flex-start" wrap>
      <View style={fieldStyle}>{children[0]}</View>
      <View style={fieldStyle}>{children[1]}</View>
    </Row>
  );
}

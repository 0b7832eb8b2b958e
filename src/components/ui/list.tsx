import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from './panel';
import { Separator } from './separator';

interface ListProps {
  children: ReactNode;
  bordered?: boolean;
}

/** A short list with a line between its rows. A long list uses FlashList. */
export function List({ children, bordered }: ListProps) {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Separator />}
        {row}
      </Fragment>
    ));
  if (!bordered) return <View>{rows}</View>;
  return (
    <Panel gap="none" style={styles.panel}>
      {rows}
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { paddingVertical: 0 } });

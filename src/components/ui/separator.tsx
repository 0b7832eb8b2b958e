import { View } from 'react-native';

import { createThemedStyles } from '@/theme/use-theme';

export function Separator() {
  return <View style={useStyles().line} />;
}

const useStyles = createThemedStyles((colors) => ({
  line: { height: 1, backgroundColor: colors.separator },
}));

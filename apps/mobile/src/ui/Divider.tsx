import { View } from 'react-native';

import { themed } from '@/theme';

export function Divider() {
  return <View style={useStyles().line} />;
}

const useStyles = themed(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.hairline },
}));

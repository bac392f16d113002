import { View } from 'react-native';

import { createThemedStyleSheet } from '../theme/theme';

const Divider = () => <View style={useStyles().divider} />;

const useStyles = createThemedStyleSheet((colors) => ({
  divider: { alignSelf: 'stretch', backgroundColor: colors.rule, height: 1 },
}));

export default Divider;

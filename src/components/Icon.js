import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { useColors } from '../theme/theme';

/** A decorative icon. The control around it carries the accessible name. */
const Icon = ({ name, size = 22, color = 'heading' }) => (
  <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />
);

export default memo(Icon);

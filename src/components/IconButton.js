import { memo } from 'react';
import { StyleSheet } from 'react-native';

import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, label, color = 'heading', disabled, onPress }) => (
  <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
    <Icon name={icon} size={24} color={disabled ? 'rule' : color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});

export default memo(IconButton);

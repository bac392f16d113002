import { StyleSheet, View } from 'react-native';

import { useLayout } from '../theme/useLayout';
import Card from './Card';
import Icon from './Icon';
import Prose from './Prose';

/** A card that opens something: `leading` element or `icon`, title, subtitle, then children. */
const LinkRow = ({ icon, leading, title, subtitle, style, children, ...cardProps }) => {
  const { isCramped } = useLayout();

  return (
    <Card style={[styles.card, style]} {...cardProps}>
      {!isCramped && (leading ?? <Icon name={icon} size={24} />)}
      <View style={styles.text}>
        <Prose variant="strong" color="heading" text={title} isTappable={false} />
        {subtitle && <Prose variant="small" color="muted" text={subtitle} isTappable={false} />}
        {children}
      </View>
      {!isCramped && <Icon name="chevron-forward" size={18} color="muted" />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: 14, padding: 16 },
  text: { flex: 1, gap: 2 },
});

export default LinkRow;

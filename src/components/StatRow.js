import AppText from './AppText';
import Chip from './Chip';
import Row from './Row';

const StatRow = ({ label, value }) => (
  <Row accessible isSpread>
    <AppText>{label}</AppText>
    <Chip label={value} tone="primary" />
  </Row>
);

export default StatRow;

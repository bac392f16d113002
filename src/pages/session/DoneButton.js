import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button';
import { useStrings } from '../../strings/useStrings';

const DoneButton = ({ variant }) => {
  const strings = useStrings().common;
  const navigation = useNavigation();

  return <Button label={strings.done} variant={variant} onPress={() => navigation.goBack()} />;
};

export default DoneButton;

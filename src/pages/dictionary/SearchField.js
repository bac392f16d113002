import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Input from '../../components/Input';
import { useColumnStyle } from '../../components/page/useColumnStyle';
import { useStrings } from '../../strings/useStrings';
import { MIN_TARGET_SIZE } from '../../theme/metrics';

const SearchField = ({ query, onChange }) => {
  const strings = useStrings().dictionary;
  const columnStyle = useColumnStyle();
  const inputRef = useRef(null);

  const clearQuery = () => {
    onChange('');
    inputRef.current.focus();
  };

  return (
    <View style={[columnStyle, styles.column]}>
      <View style={styles.field}>
        <Input
          ref={inputRef}
          aria-label={strings.search}
          placeholder={strings.search}
          enterKeyHint="search"
          value={query}
          onChangeText={onChange}
          style={styles.input}
        />
        <View style={styles.searchIcon}>
          <Icon name="search" size={20} color="muted" />
        </View>
        {query !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              label={strings.clear}
              color="muted"
              onPress={clearQuery}
            />
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  column: { paddingBottom: 4, paddingTop: 14 },
  field: { justifyContent: 'center' },
  input: { paddingHorizontal: MIN_TARGET_SIZE },
  searchIcon: { left: 14, pointerEvents: 'none', position: 'absolute' },
  clearButton: { position: 'absolute', right: 2 },
});

export default memo(SearchField);

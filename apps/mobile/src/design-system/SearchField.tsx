import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { MIN_TOUCH_SIZE, radii, spacing } from './layout.ts';
import { Row } from './Row.tsx';
import { TextField } from './TextField.tsx';
import { useTheme } from './theme.tsx';

type SearchFieldProps = { label: string; value: string; onChangeText: (text: string) => void };

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon icon={Search} size={19} color="textTertiary" />
      <TextField
        accessibilityLabel={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          accessibilityLabel="Clear search"
          variant="raised"
          size={24}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: 14, paddingRight: spacing.md, borderRadius: radii.full },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
});

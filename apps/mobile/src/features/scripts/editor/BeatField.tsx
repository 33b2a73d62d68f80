import { useRef, type ComponentProps, type ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from '../../../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { TextField, type TextFieldHandle } from '../../../design-system/TextField.tsx';

export type BeatFieldProps = Omit<ComponentProps<typeof TextField>, 'ref' | 'style'> & {
  icon?: IconComponent;
  /** Positions the field inside its touch area. */
  touchAreaStyle?: StyleProp<ViewStyle>;
  /** Of the row that holds the icon and the text. */
  rowStyle?: StyleProp<ViewStyle>;
};

/** A field of a beat. One line of text is shorter than a touch target, so a tap around it focuses it too. */
export function BeatField({ icon, touchAreaStyle, rowStyle, ...fieldProps }: BeatFieldProps): ReactNode {
  const fieldRef = useRef<TextFieldHandle>(null);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      disabled={fieldProps.editable === false}
      onPress={() => fieldRef.current?.focus()}
      style={[styles.touchArea, touchAreaStyle]}
    >
      <Row gap={6} style={rowStyle}>
        {icon && <Icon icon={icon} size={14} color="textSecondary" />}
        <TextField ref={fieldRef} multiline scrollEnabled={false} style={styles.field} {...fieldProps} />
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchArea: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  field: { flexGrow: 1, flexShrink: 1 },
});

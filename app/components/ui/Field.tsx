import type { FieldError } from '@astro/contract';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useI18n } from '@/i18n';
import { colors, radius, size, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text, useTextStyle } from './Text';

export interface LabelledProps {
  label: string;
  error?: FieldError;
  hint?: string;
}

/** A label over any control, and its error or hint under it. */
export function Labelled({
  label,
  error,
  hint,
  children,
}: LabelledProps & { children: ReactNode }): ReactElement {
  const { t } = useI18n();
  return (
    <View style={styles.labelled}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="small" tone="red" role="alert">
          {t(`fieldErrors.${error}`)}
        </Text>
      ) : hint ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  invalid?: boolean;
  icon?: IconName;
  /** Shown inside the box, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The box alone, for a field made of several. */
export function Input({
  label,
  invalid,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  // A line height would push a phone's single line of input off centre.
  const { lineHeight, ...look } = useTextStyle(props.value || (props.placeholder ?? ''), {
    variant: 'input',
  });
  return (
    <View style={[fieldBox.box, invalid && fieldBox.invalid, focused && styles.focused]}>
      {icon && <Icon name={icon} size={18} tone="muted" />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        selectionColor={colors.gold}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        style={[look, styles.input]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

export function Field({ error, hint, ...props }: LabelledProps & InputProps): ReactElement {
  return (
    <Labelled label={props.label} error={error} hint={hint}>
      <Input invalid={Boolean(error)} {...props} />
    </Labelled>
  );
}

/** Shared with the controls that look like a field and open a picker. */
export const fieldBox = StyleSheet.create({
  box: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.well,
  },
  invalid: { borderColor: colors.red },
});

const styles = StyleSheet.create({
  labelled: { gap: space.sm },
  focused: { borderColor: colors.gold, boxShadow: `0 0 0 1px ${colors.gold}` },
  // The box shows the focus, in place of the browser's ring.
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', paddingVertical: space.md, outlineWidth: 0 },
});

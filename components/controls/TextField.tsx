import { useId, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { radius, space } from '@/lib/theme';

import { MAX_TEXT_SCALE, Text, textStyle } from '../ui/Text';
import { makeStyles, useTheme } from '../ui/theme';

interface Props extends TextInputProps {
  label: string;
  error?: string | null;
  hint?: string;
  /** An icon button inside the field's far end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, trailing, style, ...input }: Props): ReactElement {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const noteId = useId();
  const note = error || hint;
  return (
    <View style={styles.field}>
      <Text variant="label" bold aria-hidden>
        {label}
      </Text>
      <View style={styles.box}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          placeholderTextColor={colors.muted}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[styles.input, Boolean(trailing) && styles.beforeTrailing, Boolean(error) && styles.invalid, style]}
          {...input}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {note ? (
        <Text
          key={error}
          id={noteId}
          variant="label"
          tone={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  box: { justifyContent: 'center' },
  input: {
    ...textStyle('body'),
    // iOS sets a single line off centre when it is given a line height.
    lineHeight: undefined,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.ink,
  },
  beforeTrailing: { paddingRight: 48 },
  trailing: { position: 'absolute', right: 2 },
  invalid: { borderWidth: 2, borderColor: colors.danger, paddingLeft: space.md - 1 },
}));

import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../controls/IconButton';
import { TextField } from '../controls/TextField';
import { errorOf } from './form';
import type { PhoneRules } from './phone-rules';

type FieldProps = ComponentProps<typeof TextField> & { name: string };
type PresetProps = Partial<FieldProps>;

/** A text field of the nearest `FormProvider`. */
export function Field({ name, ...props }: FieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<Record<string, string>>({ name });
  return <TextField ref={ref} value={value ?? ''} onChangeText={onChange} error={errorOf(fieldState)} {...props} />;
}

/** The device would fill in its owner's details, which are wrong for someone else. */
interface Whose {
  someoneElse?: boolean;
}

export function NameField({ someoneElse, ...props }: PresetProps & Whose): ReactElement {
  const { t } = useTranslation();
  return (
    <Field
      name="name"
      label={t('account.fields.name')}
      autoComplete={someoneElse ? 'off' : 'name'}
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailField(props: PresetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field
      name="email"
      label={t('account.fields.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({ choosing, ...props }: PresetProps & { choosing?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <Field
      name="password"
      label={t('account.fields.password')}
      hint={choosing ? t('account.fields.passwordHint') : undefined}
      secureTextEntry={!shown}
      autoComplete={choosing ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? mdiEyeOffOutline : mdiEyeOutline}
          label={t(shown ? 'account.fields.hidePassword' : 'account.fields.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

/** Takes a number however it is typed. On leaving the field it is read back tidily, or refused with the cause. */
export function PhoneField({
  rules,
  someoneElse,
  ...props
}: PresetProps & Whose & { rules: PhoneRules }): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<{ phone: string; reachBy?: string }>();

  function readBack(): void {
    const typed = form.getValues('phone');
    const reading = rules.readPhone(typed);
    if (reading.ok) form.setValue('phone', rules.formatPhone(reading.e164), { shouldDirty: true });
    if (typed.trim()) void form.trigger(['phone', 'reachBy']);
  }
  // An error that is being mended goes as soon as the number is whole.
  function recheck(typed: string): void {
    form.setValue('phone', typed, { shouldDirty: true });
    if (!typed.trim() || rules.readPhone(typed).ok) form.clearErrors(['phone', 'reachBy']);
  }
  return (
    <Field
      name="phone"
      label={t('account.fields.phone')}
      inputMode="tel"
      autoComplete={someoneElse ? 'off' : 'tel'}
      onChangeText={recheck}
      onBlur={readBack}
      {...props}
    />
  );
}

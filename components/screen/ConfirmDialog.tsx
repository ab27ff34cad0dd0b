import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { Text } from '../ui/Text';
import { Sheet } from './Sheet';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** In place of `Alert.alert`, which does nothing on the web. */
export function ConfirmDialog(props: Props): ReactElement {
  const { t } = useTranslation();
  const { visible, title, message, children, confirmLabel, cancelLabel, destructive, busy, onConfirm, onCancel } =
    props;
  const footer = (
    <>
      <Button kind={destructive ? 'danger' : 'primary'} label={confirmLabel} busy={busy} onPress={onConfirm} />
      <Button kind="quiet" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
    </>
  );
  return (
    <Sheet visible={visible} title={title} onClose={onCancel} footer={footer}>
      {message ? <Text>{message}</Text> : null}
      {children}
    </Sheet>
  );
}

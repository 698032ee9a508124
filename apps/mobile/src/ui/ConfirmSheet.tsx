import type { ReactElement } from 'react';

import { Button } from './Button';
import { ModalSheet } from './ModalSheet';

interface ConfirmSheetProps {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. Render it while it is open. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  return (
    <ModalSheet title={props.title} body={props.body} onClose={props.onCancel}>
      <Button label={props.confirmLabel} onPress={props.onConfirm} />
      <Button label={props.cancelLabel} onPress={props.onCancel} variant="secondary" />
    </ModalSheet>
  );
}

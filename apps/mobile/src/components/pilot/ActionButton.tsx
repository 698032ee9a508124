import type { ComponentProps, ReactElement } from 'react';

import { Button } from '../../ui';
import { ActionFailure } from './ActionFailure';
import { useAction } from './useAction';

type ActionButtonProps = Omit<ComponentProps<typeof Button>, 'onPress'> & {
  action: () => Promise<void>;
};

/** A button that reports the failure of its action below itself. */
export function ActionButton({ action, ...buttonProps }: ActionButtonProps): ReactElement {
  const { runAction, hasFailed } = useAction(action);
  return (
    <>
      <Button {...buttonProps} onPress={runAction} />
      {hasFailed && <ActionFailure />}
    </>
  );
}

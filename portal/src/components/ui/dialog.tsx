import { Modal, type ModalProps } from '@mantine/core';
import { use, useEffect, useState, type ReactNode } from 'react';

import { DialogListenerContext } from './dialog-context';

/** A modal that is open while it is mounted, so that its state starts fresh each time. */
export function Dialog(props: Omit<ModalProps, 'opened'>): ReactNode {
  const [opener] = useState(() => document.activeElement);
  const onOpenChange = use(DialogListenerContext);

  useEffect(() => {
    onOpenChange?.(true);
    return () => onOpenChange?.(false);
  }, [onOpenChange]);

  // Mantine returns focus only when `opened` turns false, not on unmount.
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) opener.focus();
    },
    [opener],
  );

  return <Modal opened size={480} {...props} />;
}

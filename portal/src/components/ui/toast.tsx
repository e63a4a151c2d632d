import { notifications } from '@mantine/notifications';

import { Icon } from './icon';

const ERROR_DURATION_MS = 10_000;
const closeButtonProps = { 'aria-label': 'Dismiss' };

export function showSuccessToast(title: string): void {
  notifications.show({
    title,
    message: null,
    role: 'status',
    icon: <Icon name="check" />,
    closeButtonProps,
  });
}

export function showErrorToast(title: string, message: string): void {
  notifications.show({
    title,
    message,
    color: 'danger',
    icon: <Icon name="error" />,
    autoClose: ERROR_DURATION_MS,
    closeButtonProps,
  });
}

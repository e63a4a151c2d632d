import { PasswordInput, type PasswordInputProps } from '@mantine/core';
import type { ReactNode } from 'react';

import { Icon } from './icon';

function VisibilityIcon({ reveal }: { reveal: boolean }) {
  return <Icon name={reveal ? 'visibilityOff' : 'visibility'} />;
}

export function PasswordField(props: PasswordInputProps): ReactNode {
  return <PasswordInput visibilityToggleIcon={VisibilityIcon} {...props} />;
}

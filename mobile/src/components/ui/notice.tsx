import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones, type Tone } from '@/theme';

import { Button, type ButtonProps } from './button';
import { FirstLineIcon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  info: 'info',
  success: 'checkCircle',
  warning: 'warning',
  danger: 'error',
  contact: 'message',
};

type NoticeProps = {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy'>;
};

export function Notice({ tone = 'info', icon, title, message, action }: NoticeProps): ReactElement {
  const { foreground, background } = tones[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <FirstLineIcon
        variant="detail"
        name={icon ?? TONE_ICONS[tone]}
        size={20}
        color={foreground}
      />
      <View aria-live="polite" style={styles.content}>
        {title !== undefined && (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="detail" role={tone === 'danger' ? 'alert' : undefined}>
          {message}
        </Text>
        {action && <Button {...action} variant="text" labelAlign="left" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radii.md },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', justifyContent: 'flex-start', marginBottom: -spacing.md },
});

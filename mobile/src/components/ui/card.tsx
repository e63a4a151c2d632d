import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { colors, componentStyles } from '@/theme';

import { Row } from './layout';
import { Text } from './text';

const VARIANT_STYLES = {
  default: {},
  dashed: { borderStyle: 'dashed', borderColor: colors.inputBorder },
  selected: componentStyles.selectedCard,
} satisfies Record<string, ViewStyle>;

type CardProps = ViewProps & {
  title?: string;
  /** Stands opposite the title. A string is shown as a caption. */
  accessory?: ReactNode;
  variant?: keyof typeof VARIANT_STYLES;
};

export function Card({
  title,
  accessory,
  variant = 'default',
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  return (
    <View style={[componentStyles.card, VARIANT_STYLES[variant], style]} {...viewProps}>
      {title !== undefined && (
        <Row justify="space-between" wrap>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {typeof accessory === 'string' ? (
            <Text variant="caption" color="textSecondary">
              {accessory}
            </Text>
          ) : (
            accessory
          )}
        </Row>
      )}
      {children}
    </View>
  );
}

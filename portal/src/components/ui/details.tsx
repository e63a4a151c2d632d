import { Anchor, DataList } from '@mantine/core';
import { formatPhone } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { Link, type LinkProps } from 'react-router';

/** Labelled values. An item without a value is left out. */
export function Details({ items }: { items: Record<string, ReactNode> }): ReactNode {
  return (
    <DataList withDivider labelWidth={110}>
      {Object.entries(items)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <DataList.Item key={label}>
            <DataList.ItemLabel>{label}</DataList.ItemLabel>
            <DataList.ItemValue fw={500} style={{ overflowWrap: 'anywhere' }}>
              {value}
            </DataList.ItemValue>
          </DataList.Item>
        ))}
    </DataList>
  );
}

export function TextLink(props: Pick<LinkProps, 'to' | 'state' | 'children'>): ReactNode {
  return <Anchor component={Link} {...props} inherit underline="always" />;
}

export function PhoneLink({ phone }: { phone: string }): ReactNode {
  return (
    <span style={{ whiteSpace: 'nowrap' }}>
      <TextLink to={`tel:${phone}`}>{formatPhone(phone)}</TextLink>
    </span>
  );
}

export function EmailLink({ email }: { email: string }): ReactNode {
  return (
    <TextLink to={`mailto:${encodeURIComponent(email).replace('%40', '@')}`}>{email}</TextLink>
  );
}

import { Text, VisuallyHidden } from '@mantine/core';
import type { Me } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { NavLink } from 'react-router';

import { Caption } from '@/components/ui/caption';
import choiceClasses from '@/components/ui/choice.module.css';
import { Icon, type IconName } from '@/components/ui/icon';
import { Logo } from '@/components/ui/logo';
import { useJobCounts, useOrganisationCounts } from '@/hooks/use-counts';
import { useSignOut } from '@/hooks/use-sign-out';
import { formatNumber } from '@/lib/format';

import classes from './sidebar.module.css';

const ITEM_CLASS_NAME = `${choiceClasses.choice} ${classes.item} mantine-focus-auto`;

export function Sidebar({ user, isPolling }: { user: Me; isPolling: boolean }): ReactNode {
  const jobCounts = useJobCounts();
  const organisationCounts = useOrganisationCounts();
  const signOut = useSignOut();

  return (
    <header className={classes.sidebar}>
      <div className={classes.brand}>
        <Logo size={32} />
        <span className={classes.wideOnly}>Sootline</span>
      </div>
      <nav className={classes.links}>
        <SidebarLink
          to="/job-approvals"
          icon="factCheck"
          label="Job approvals"
          waitingCount={jobCounts?.awaiting_approval}
        />
        <SidebarLink
          to="/accounts"
          icon="domain"
          label="Accounts"
          waitingCount={organisationCounts?.pending}
        />
        <SidebarLink to="/jobs" icon="listAlt" label="Jobs" />
        <SidebarLink to="/filters" icon="filterAlt" label="Filters" />
        <SidebarLink to="/centres" icon="warehouse" label="Centres" />
        <SidebarLink to="/employees" icon="badge" label="Employees" />
        <SidebarLink to="/roles" icon="shieldPerson" label="Roles" />
        <SidebarLink to="/analytics" icon="monitoring" label="Analytics" />
        <SidebarLink to="/audit-log" icon="history" label="Audit log" />
      </nav>
      {isPolling && (
        <div role="status" className={classes.connection}>
          Reconnecting…
          <span className={classes.wideOnly}> Checking for changes every 10 seconds.</span>
        </div>
      )}
      <div className={classes.account}>
        <div className={classes.wideOnly}>
          <Text size="sm" fw={600} px="sm" truncate>
            {user.name}
          </Text>
          <Caption px="sm" mb="xs" truncate>
            {user.email}
          </Caption>
        </div>
        <SidebarLink to="/change-password" icon="key" label="Change password" />
        <button type="button" className={ITEM_CLASS_NAME} onClick={signOut}>
          <Icon name="logout" />
          Sign out
        </button>
      </div>
    </header>
  );
}

interface SidebarLinkProps {
  to: string;
  icon: IconName;
  label: string;
  waitingCount?: number;
}

function SidebarLink({ to, icon, label, waitingCount = 0 }: SidebarLinkProps) {
  return (
    <NavLink to={to} className={ITEM_CLASS_NAME}>
      <Icon name={icon} />
      {label}
      {waitingCount > 0 && (
        <span className={classes.count}>
          {formatNumber(waitingCount)}
          <VisuallyHidden> waiting</VisuallyHidden>
        </span>
      )}
    </NavLink>
  );
}

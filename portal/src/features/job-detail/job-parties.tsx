import type { JobDetail } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { Details, PhoneLink, TextLink } from '@/components/ui/details';
import { SectionCard } from '@/components/ui/section-card';
import { buildAccountPath } from '@/lib/paths';

export function JobParties({ job }: { job: JobDetail }): ReactNode {
  const { organisation, contact, pickup, centre } = job;

  return (
    <SectionCard title="Customer and centre">
      <Details
        items={{
          Customer: (
            <>
              <TextLink to={buildAccountPath(organisation.id)}>{organisation.name}</TextLink> ·{' '}
              {organisation.gstin}
            </>
          ),
          'Sent by': <Contact name={contact.name} phone={contact.phone} />,
          'Billing address': organisation.address,
          Pickup: pickup && (
            <>
              <div>{pickup.address}</div>
              <Contact name={pickup.contact_name} phone={pickup.contact_phone} />
            </>
          ),
          Centre: centre ? (
            <>
              <Contact name={centre.name} phone={centre.phone} />
              <div>{centre.address || centre.city}</div>
            </>
          ) : (
            'None chosen'
          ),
        }}
      />
    </SectionCard>
  );
}

function Contact({ name, phone }: { name: string; phone: string }) {
  return (
    <div>
      {name}
      {phone && (
        <>
          {' · '}
          <PhoneLink phone={phone} />
        </>
      )}
    </div>
  );
}

import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { SegmentedControl } from '@/components/SegmentedControl';
import {
  createFakeBilling,
  INITIAL_FAKE_BILLING_STATE,
  type FakeBillingState,
} from '../fakeBilling';
import { createBrowserState } from '../fakes/browserState';
import { getPorts, LOOPBACK_HOST } from '../ports';
import { createFakeStoreClient } from './fakeStoreClient';
import type { SubscriptionEvent } from './fakeStoreProtocol';

const RESULT_OPTIONS: { value: FakeBillingState['purchaseResult']; label: string }[] = [
  { value: 'success', label: 'Succeed' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'refusal', label: 'Refuse' },
  { value: 'slow', label: 'Slow' },
];

const EVENT_OPTIONS: { event: SubscriptionEvent; title: string }[] = [
  { event: 'renew', title: 'Renew subscription' },
  { event: 'cancel', title: 'Cancel renewal' },
  { event: 'expire', title: 'Expire now' },
];

export const browserBilling = createFakeBilling(
  createBrowserState('billing', INITIAL_FAKE_BILLING_STATE),
  createFakeStoreClient(LOOPBACK_HOST, getPorts(Number(window.location.port))),
);

export function BillingPanel(): ReactElement {
  const { purchaseResult, receipt } = useStore(browserBilling.state);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const applyEvent = (event: SubscriptionEvent): Promise<void> =>
    browserBilling.applyEvent(event).then(
      () => setErrorMessage(null),
      (error: Error) => setErrorMessage(error.message),
    );
  return (
    <>
      <SectionHeading title="Store: next purchase" />
      <SegmentedControl
        label="Next purchase"
        options={RESULT_OPTIONS}
        value={purchaseResult}
        onChange={(value) => browserBilling.state.setState({ purchaseResult: value })}
      />
      <SectionHeading title="Store: this phone’s purchase" />
      <ListGroup>
        {EVENT_OPTIONS.map(({ event, title }) => (
          <ListRow
            key={event}
            title={title}
            accessory={null}
            isDisabled={receipt === null}
            onPress={() => applyEvent(event)}
          />
        ))}
      </ListGroup>
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
    </>
  );
}

import { signInWithEmailAndPassword } from 'firebase/auth';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { runAuthRequest } from '@/api/authRequest';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import type { AppRuntime } from '@/runtime/appRuntime';
import { getPorts } from '../ports';
import { TEST_LOGINS } from '../seed/testLogins';
import { googleState, type GoogleOutcome } from './fakeGoogle';

type Props = { runtime: AppRuntime };

const OUTCOME_OPTIONS: { value: GoogleOutcome; label: string }[] = [
  { value: 'success', label: 'Signs in' },
  { value: 'cancel', label: 'Cancels' },
  { value: 'failure', label: 'Fails' },
];

export function SignInPanel({ runtime: { services, notices } }: Props): ReactElement {
  const google = useStore(googleState);
  const inboxUrl = `http://localhost:${getPorts(Number(window.location.port)).inbox}`;
  return (
    <>
      <SectionHeading title="Test logins" />
      <ListGroup>
        {TEST_LOGINS.map(({ label, email, password }) => (
          <ListRow
            key={email}
            icon="login"
            title={label}
            subtitle={`${email} · ${password}`}
            onPress={() =>
              runAuthRequest(services, (auth) =>
                signInWithEmailAndPassword(auth, email, password),
              ).catch(notices.showError)
            }
          />
        ))}
        <ListRow
          icon="email-outline"
          title="Open the inbox"
          subtitle="Codes, text messages and links"
          onPress={() => window.open(inboxUrl, 'inbox')}
        />
      </ListGroup>
      <TextField
        label="Fake Google account"
        value={google.email}
        onChangeText={(email) => googleState.setState({ email })}
      />
      <SegmentedControl
        label="Google sign-in outcome"
        options={OUTCOME_OPTIONS}
        value={google.outcome}
        onChange={(outcome) => googleState.setState({ outcome })}
      />
    </>
  );
}

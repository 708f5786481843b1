import { useState } from 'react';

import { CodeStep } from '../auth/CodeStep';
import { EmailStep } from '../auth/EmailStep';
import { LinkStep } from '../auth/LinkStep';
import type { SessionEndReason } from '../auth/sessionSlice';
import type { ScreenProps } from '../navigation/routes';
import { useAppSelector } from '../state/hooks';

const END_NOTICES: Record<SessionEndReason, string | null> = {
  signedOut: null,
  refused: 'You were signed out. Sign in again and any unsent changes will be saved.',
  accountDeleted: 'Your account has been deleted.',
};

export function SignInScreen({ route, navigation }: ScreenProps<'SignIn'>) {
  const endReason = useAppSelector(state => state.session.endReason);
  const [email, setEmail] = useState('');
  const [isEmailSent, setIsEmailSent] = useState(false);
  const token = route.params?.token;

  if (token !== undefined) {
    const cancelLink = () => {
      setIsEmailSent(false);
      navigation.setParams({ token: undefined });
    };
    return <LinkStep token={token} onCancel={cancelLink} />;
  }
  if (isEmailSent) {
    return <CodeStep email={email} onChangeEmail={() => setIsEmailSent(false)} />;
  }
  return (
    <EmailStep
      initialEmail={email}
      notice={endReason && END_NOTICES[endReason]}
      onSent={address => {
        setEmail(address);
        setIsEmailSent(true);
      }}
    />
  );
}

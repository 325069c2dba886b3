import { Screen } from '@cratefold/ui';
import type { ReactElement } from 'react';

import {
  ChooseHandleScreen,
  ConnectingScreen,
  OpeningLinkScreen,
  SignUpContext,
  useSignUpFlow,
} from '@/features/auth';
import { FarewellScreen, FinishDeletingScreen } from '@/features/deletion';
import { useSession } from '@/features/session';
import { MemberProvider } from '@/member';

import { AccountScope } from './AccountScope';
import { MemberNavigator } from './MemberNavigator';
import { useIncomingLink } from './useIncomingLink';
import { VisitorNavigator } from './VisitorNavigator';

export function RootNavigator(): ReactElement {
  const session = useSession();
  const [link, dropLink] = useIncomingLink();
  const signUp = useSignUpFlow();

  function content(): ReactElement {
    // The sign-up form stays until its handle has been claimed or refused.
    if (session.stage === 'signedOut' || signUp.isUnderWay) {
      if (link?.to === 'signIn') {
        return <OpeningLinkScreen key={link.code} code={link.code} onDone={dropLink} />;
      }
      return <VisitorNavigator />;
    }
    switch (session.stage) {
      case 'starting':
        return <Screen />;
      case 'connecting':
        return <ConnectingScreen />;
      case 'needsHandle':
        return <ChooseHandleScreen refused={signUp.refused} />;
      case 'deleting':
        return <FinishDeletingScreen />;
      case 'farewell':
        return <FarewellScreen />;
      case 'member':
        return (
          <MemberProvider profile={session.profile} device={session.device}>
            <MemberNavigator link={link} onLinkOpened={dropLink} />
          </MemberProvider>
        );
    }
  }

  return (
    <SignUpContext value={signUp.start}>
      <AccountScope key={signUp.isUnderWay ? undefined : session.device?.uid}>
        {content()}
      </AccountScope>
    </SignUpContext>
  );
}

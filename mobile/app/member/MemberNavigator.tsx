import type { ReactElement } from 'react';
import { Navigation, Stack, stackOptions } from '../../components/Navigation';
import { RemovalNotice } from '../../components/safety/RemovalNotice';
import { guardScreen } from '../../components/ui';
import { ChangePassword } from '../account/ChangePassword';
import { DeleteAccount } from '../account/DeleteAccount';
import { DownloadData } from '../account/DownloadData';
import { NewTerms, TermsReminder } from '../account/NewTerms';
import { RecoveryCode } from '../account/RecoveryCode';
import { TermsReceipt } from '../account/TermsReceipt';
import { TermsText } from '../account/TermsText';
import { Blocked } from './Blocked';
import { Compose } from './board/Compose';
import { Thread } from './board/Thread';
import { EditProfile } from './EditProfile';
import { Encounters } from './Encounters';
import { Chat } from './friends/Chat';
import { LiveShell } from './live/LiveShell';
import { FindCase } from './moderation/FindCase';
import { Report } from './moderation/Report';
import { Reports } from './moderation/Reports';
import { Notifications } from './Notifications';
import { Premium } from './Premium';
import { PastResults, Result, RetakeQuiz } from './Quiz';
import { RecentCalls } from './RecentCalls';
import { Tabs } from './Tabs';

export function MemberNavigator(): ReactElement {
  return (
    <Navigation>
      <LiveShell>
        <Stack.Navigator screenOptions={stackOptions} screenLayout={guardScreen}>
          <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />

          {/* Profile and quiz */}
          <Stack.Screen
            name="EditProfile"
            component={EditProfile}
            options={{ title: 'Edit profile' }}
          />
          <Stack.Screen name="RetakeQuiz" component={RetakeQuiz} options={{ title: 'Quiz' }} />
          <Stack.Screen name="QuizResult" component={Result} options={{ title: 'Result' }} />
          <Stack.Screen
            name="PastResults"
            component={PastResults}
            options={{ title: 'Your results' }}
          />

          {/* Calls */}
          <Stack.Screen
            name="RecentCalls"
            component={RecentCalls}
            options={{ title: 'Recent calls' }}
          />

          {/* Board, friends and chat */}
          <Stack.Screen name="Thread" component={Thread} options={{ title: 'Thread' }} />
          <Stack.Screen name="Compose" component={Compose} options={{ title: 'New post' }} />
          <Stack.Screen
            name="Chat"
            component={Chat}
            getId={({ params }) => params.userId}
            options={{ title: 'Chat', headerShown: false }}
          />
          <Stack.Screen
            name="Notifications"
            component={Notifications}
            options={{ title: 'Notifications' }}
          />

          {/* Safety and premium */}
          <Stack.Screen name="Blocked" component={Blocked} options={{ title: 'Blocked members' }} />
          <Stack.Screen
            name="Encounters"
            component={Encounters}
            options={{ title: 'Report someone' }}
          />
          <Stack.Screen name="Reports" component={Reports} options={{ title: 'Reports' }} />
          <Stack.Screen name="Report" component={Report} options={{ title: 'Report' }} />
          <Stack.Screen name="FindCase" component={FindCase} options={{ title: 'Find a case' }} />
          <Stack.Screen name="Premium" component={Premium} options={{ title: 'Premium' }} />

          {/* Account */}
          <Stack.Screen name="NewTerms" component={NewTerms} options={{ title: 'New terms' }} />
          <Stack.Screen
            name="TermsReceipt"
            component={TermsReceipt}
            options={{ title: 'Terms and privacy' }}
          />
          <Stack.Screen
            name="TermsText"
            component={TermsText}
            options={{ title: 'Terms of use' }}
          />
          <Stack.Screen
            name="ChangePassword"
            component={ChangePassword}
            options={{ title: 'Change password' }}
          />
          <Stack.Screen
            name="RecoveryCode"
            component={RecoveryCode}
            options={{ title: 'Recovery code' }}
          />
          <Stack.Screen
            name="DownloadData"
            component={DownloadData}
            options={{ title: 'Download my data' }}
          />
          <Stack.Screen
            name="DeleteAccount"
            component={DeleteAccount}
            options={{ title: 'Delete account' }}
          />
        </Stack.Navigator>
        <TermsReminder />
        <RemovalNotice />
      </LiveShell>
    </Navigation>
  );
}

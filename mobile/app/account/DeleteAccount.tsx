import { zodResolver } from '@hookform/resolvers/zod';
import { use, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useDeleteAccount } from '../../api/account';
import { stopDeleting, useAccountNotices } from '../../api/accountNotices';
import { MeContext } from '../../api/me';
import { Button, Card, ErrorNotice, FormField, Notice, Screen, Text } from '../../components/ui';

const confirmation = z.object({
  word: z.string().regex(/^\s*delete\s*$/i, 'Type DELETE to confirm.'),
});

/** Reached from Profile, or shown alone: at its web address, and to a sanctioned account. */
export function DeleteAccount(): ReactElement {
  const alone = useAccountNotices((notices) => notices.deleting);
  const user = use(MeContext)?.user;
  const deletion = useDeleteAccount();
  const form = useForm({
    defaultValues: { word: '' },
    resolver: zodResolver(confirmation),
  });
  const submit = form.handleSubmit(() => deletion.isPending || deletion.mutate());

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={deletion.error} />
          <Button
            variant="danger"
            label="Delete my account"
            loading={deletion.isPending}
            onPress={submit}
          />
          {alone && <Button variant="quiet" label="Keep my account" onPress={stopDeleting} />}
        </>
      }
    >
      {alone && (
        <Text role="heading" variant="title">
          Delete account
        </Text>
      )}
      {user?.registered === false && (
        <Notice
          tone="accent"
          message={`Nobody has registered as ${user.username}. If you meant another account, check the name and sign in again.`}
        />
      )}
      <Card>
        <Text
          strong
        >{`Deleting ${user ? `the account “${user.username}”` : 'your account'} can’t be undone.`}</Text>
        <Text>
          We erase your profile, photo, quiz results, posts, messages and friendships, and sign you
          out everywhere.
        </Text>
        <Text>
          So that people you met can still report you, we keep for 7 days your recent nickname, bio,
          type and photo, the messages you sent lately, and a scrambled form of your username.
        </Text>
        <Text>
          Anything reported is kept until 90 days after the report is resolved. An open report, a
          suspension or a ban keeps the scrambled username for as long as it lasts.
        </Text>
      </Card>
      <Notice
        tone="accent"
        message="This doesn’t cancel Premium. If you subscribe, cancel in the App Store or Google Play first."
      />
      <FormField
        control={form.control}
        name="word"
        label="Type DELETE"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        onSubmitEditing={() => submit()}
      />
    </Screen>
  );
}

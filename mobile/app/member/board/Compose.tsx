import { zodResolver } from '@hookform/resolvers/zod';
import { LENGTHS, postDraftSchema } from '@voicematch/protocol';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useCreatePost } from '../../../api/board';
import { useConnection } from '../../../api/connection';
import { KindSwitch } from '../../../components/board/KindSwitch';
import { Button, DiscardGuard, FormField, Screen } from '../../../components/ui';
import type { ScreenProps } from '../../../constants/routes';
import { showRefusal } from '../../../hooks/useSubmit';

const prompts = {
  invite: {
    placeholder: 'What would you like to talk about?',
    hint: 'Anyone can ring you from an invite, until you delete it.',
  },
  post: {
    placeholder: 'What’s on your mind?',
    hint: 'Leave out phone numbers, links and handles.',
  },
};

export function Compose({ navigation, route }: ScreenProps<'Compose'>): ReactElement {
  const online = useConnection((connection) => connection.online);
  const create = useCreatePost();
  const form = useForm({
    resolver: zodResolver(postDraftSchema),
    defaultValues: { kind: route.params.kind, text: '' },
  });
  const { value: kind, onChange } = useController({ control: form.control, name: 'kind' }).field;
  const submit = form.handleSubmit((draft) =>
    create.mutate(draft, { onError: (error) => showRefusal(form, error, 'text') }),
  );

  useEffect(() => {
    if (create.isSuccess) navigation.popTo('Tabs', { screen: 'Board', params: { kind } });
  }, [create.isSuccess, kind, navigation]);

  return (
    <Screen
      footer={
        <Button label="Post" loading={create.isPending} disabled={!online} onPress={submit} />
      }
    >
      <KindSwitch value={kind} onChange={onChange} />
      <FormField
        control={form.control}
        name="text"
        label="Your post"
        multiline
        limit={LENGTHS.post.max}
        style={{ minHeight: 160 }}
        {...prompts[kind]}
      />
      <DiscardGuard unsaved={Boolean(form.formState.dirtyFields.text) && !create.isSuccess} />
    </Screen>
  );
}

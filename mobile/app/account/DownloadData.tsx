import type { ReactElement } from 'react';
import { useDownloadData } from '../../api/account';
import { Button, Card, ErrorNotice, Notice, Screen, Text } from '../../components/ui';

export function DownloadData(): ReactElement {
  const download = useDownloadData();
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={download.error} />
          {download.data && (
            <Notice tone="success" message={`Look for ${download.data} in your files.`} />
          )}
          <Button
            icon="download-outline"
            label="Download"
            loading={download.isPending}
            onPress={() => download.mutate()}
          />
        </>
      }
    >
      <Text tone="quiet">Get a copy of what we keep about you, as one JSON file.</Text>
      <Card>
        <Text strong>What’s in it</Text>
        <Text>
          Your account, profile, photo and quiz answers, the terms that you accepted, your searches
          and calls, your posts, friends and messages, and the blocks and reports that you made.
        </Text>
        <Text>Calls are never recorded, so it holds no sound.</Text>
      </Card>
      <Notice message="The file holds your birth date and private messages. Keep it to yourself." />
    </Screen>
  );
}

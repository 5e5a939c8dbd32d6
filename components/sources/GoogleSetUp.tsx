import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ClientType, clientType, redirectUri } from '@/device/oauth-redirect';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { FILL } from '@/ui/theme/shapes';

function stepsFor(type: ClientType, redirect: string): string[] {
  const [appId] = redirect.split(':');
  const copyId = 'Copy its ID into the field below.';
  const copyBoth = 'Copy its ID and secret into the fields below.';
  return [
    'At console.cloud.google.com, make a project, and enable the Google Tasks and Google Calendar APIs.',
    'Fill in its consent screen and publish it. While it is in Testing, a sign-in lasts only 7 days.',
    ...{
      ios: [`Create an iOS client for the bundle ID ${appId}`, copyId],
      android: [
        `Create an Android client for the package ${appId} and your build’s SHA-1. Under Advanced settings, enable the custom URI scheme.`,
        copyId,
        'If Google refuses it, try an iOS client with that package as its bundle ID. Neither is confirmed to work on Android.',
      ],
      desktop: [`Create a Desktop client, or a Web client that redirects to ${redirect}`, copyBoth],
      web: [`Create a Web client that redirects to ${redirect}`, copyBoth],
    }[type],
  ];
}

/** How to make an OAuth client for this platform. */
export function GoogleSetUp(): ReactNode {
  return (
    <>
      <Text>This app has no server, so it signs in through a Google client of your own.</Text>
      <Stack gap={8} role="list">
        {stepsFor(clientType(), redirectUri()).map((step, index) => (
          <View key={step} role="listitem" style={styles.step}>
            <Text kind="strong" tone="accent" style={styles.number}>
              {index + 1}.
            </Text>
            <Text selectable style={FILL}>
              {step}
            </Text>
          </View>
        ))}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 8 },
  number: { minWidth: 18, fontVariant: ['tabular-nums'] },
});

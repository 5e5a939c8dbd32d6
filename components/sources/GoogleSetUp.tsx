import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { clientType, type ClientType, redirectUri } from '@/device/oauth-redirect';
import { Icon } from '@/ui/Icon';
import { Stack } from '@/ui/Stack';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { FILL, FIT, RADIUS, ROW, TARGET } from '@/ui/theme/shapes';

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

/** How to make an OAuth client for this platform, folded away until it is asked for. */
export function GoogleSetUp(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <Stack gap={2}>
      <Text tone="quiet">
        This app has no server, so it signs in through a Google client of your own.
      </Text>
      <Tappable expanded={open} style={styles.fold} onPress={() => setOpen(!open)}>
        <Text kind="captionStrong" tone="accent" style={styles.foldText}>
          How to make a client
        </Text>
        <Icon name={open ? 'up' : 'down'} size={18} />
      </Tappable>
      {open && <Steps />}
    </Stack>
  );
}

function Steps(): ReactNode {
  return (
    <Stack gap={8} role="list" style={styles.steps}>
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
  );
}

const styles = StyleSheet.create({
  // Its padding overhangs, so that its words line up with the text above.
  fold: {
    ...ROW,
    ...FIT,
    gap: 6,
    minHeight: TARGET,
    maxWidth: '100%',
    marginStart: -10,
    paddingHorizontal: 10,
    borderRadius: RADIUS.chip,
  },
  foldText: { flexShrink: 1 },
  steps: { paddingBottom: 12 },
  step: { flexDirection: 'row', gap: 8 },
  number: { minWidth: 18, fontVariant: ['tabular-nums'] },
});

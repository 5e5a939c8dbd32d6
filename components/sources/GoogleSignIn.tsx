import { type ReactNode, useState } from 'react';

import { useIntegrationActions } from '@/context/integrations';
import { useChangeSettings, useSetting } from '@/context/settings';
import { useSubmission } from '@/context/submission';
import { CLIENT_HAS_SECRET, redirectUri } from '@/device/oauth-redirect';
import { cleanCredential } from '@/planner/text/text';
import { Button } from '@/ui/Button';
import { Failure } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { FIT } from '@/ui/theme/shapes';

export function GoogleSignIn(): ReactNode {
  const { linkGoogle } = useIntegrationActions();
  const { busy, failure, submit } = useSubmission();
  const changeSettings = useChangeSettings();
  const typedId = useSetting('googleClientId');
  const [typedSecret, setTypedSecret] = useState('');
  const [tried, setTried] = useState(false);
  const clientId = cleanCredential(typedId);

  const signIn = (): void => {
    setTried(true);
    if (clientId)
      submit(() => linkGoogle({ clientId, clientSecret: cleanCredential(typedSecret) }));
  };

  return (
    <>
      <Text selectable kind="caption" tone="accent">
        This app has no server, so it signs in through an OAuth client of your own. In Google Cloud,
        enable the Tasks and Calendar APIs, and make{' '}
        {CLIENT_HAS_SECRET
          ? `a Web client that redirects to ${redirectUri()}`
          : `an iOS client for the bundle ID ${redirectUri().split(':')[0]}`}
      </Text>
      <TextField
        label="Google client ID"
        showLabel
        verbatim
        value={typedId}
        problem={tried && !clientId ? 'Enter your client’s ID first.' : null}
        onChangeText={(googleClientId) => changeSettings({ googleClientId })}
        onReturn={signIn}
      />
      {CLIENT_HAS_SECRET && (
        <TextField
          label="Google client secret"
          showLabel
          verbatim
          secureTextEntry
          placeholder="Kept only while this tab is open"
          value={typedSecret}
          onChangeText={setTypedSecret}
          onReturn={signIn}
        />
      )}
      {failure && <Failure {...failure} />}
      <Button
        text="Sign in with Google"
        surface="primary"
        disabled={busy}
        style={FIT}
        onPress={signIn}
      />
    </>
  );
}

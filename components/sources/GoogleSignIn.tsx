import { type ReactNode, useState } from 'react';

import { failureText } from '@/context/failure';
import { useHasSavedSecret } from '@/context/google-client';
import { useIntegrationActions } from '@/context/integrations';
import { useIntegrations } from '@/context/queries';
import { useChangeSettings, useSetting } from '@/context/settings';
import { clientType } from '@/device/oauth-redirect';
import { cleanCredential } from '@/planner/text/text';
import { Button } from '@/ui/Button';
import { Failure } from '@/ui/Notice';
import { TextField } from '@/ui/TextField';
import { FIT } from '@/ui/theme/shapes';

import { GoogleSetUp } from './GoogleSetUp';

export function GoogleSignIn(): ReactNode {
  const { linkGoogle } = useIntegrationActions();
  const linkedBefore = useIntegrations()?.google.status !== 'off';
  const changeSettings = useChangeSettings();
  const typedId = useSetting('googleClientId');
  const [typedSecret, setTypedSecret] = useState('');
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const clientId = cleanCredential(typedId);
  const clientSecret = cleanCredential(typedSecret);
  const hasSecret = ['desktop', 'web'].includes(clientType());
  // Signing out deletes the secret while this form stays on screen.
  const secretSaved = useHasSavedSecret(linkedBefore ? clientId : '');
  const secretMissing = hasSecret && !clientSecret && !secretSaved;

  // The button stays enabled, since a browser cannot tell whether the sign-in window was closed.
  const signIn = (): void => {
    setTried(true);
    setFailure(null);
    if (!clientId || secretMissing) return;
    linkGoogle({ clientId, clientSecret }).catch((error: unknown) =>
      setFailure(failureText(error)),
    );
  };

  return (
    <>
      {!(linkedBefore && clientId && !failure) && <GoogleSetUp />}
      <TextField
        label="Google client ID"
        showLabel
        verbatim
        value={typedId}
        problem={tried && !clientId ? 'Enter your client’s ID first.' : null}
        onChangeText={(googleClientId) => changeSettings({ googleClientId })}
        onReturn={signIn}
      />
      {hasSecret && (
        <TextField
          label="Google client secret"
          showLabel
          verbatim
          secureTextEntry
          placeholder={
            secretSaved ? 'Saved. No need to type it again' : 'Kept here until you sign out'
          }
          value={typedSecret}
          problem={tried && secretMissing ? 'Enter your client’s secret first.' : null}
          onChangeText={setTypedSecret}
          onReturn={signIn}
        />
      )}
      {failure && <Failure text={failure} />}
      <Button text="Sign in with Google" surface="primary" style={FIT} onPress={signIn} />
    </>
  );
}

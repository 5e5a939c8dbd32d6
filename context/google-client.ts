import { useEffect, useState } from 'react';

import { savedSecretOf } from '@/storage/tokens';

/** Whether an earlier sign-in left this client's secret, so that it need not be typed again. */
export function useHasSavedSecret(clientId: string): boolean {
  const [saved, setSaved] = useState(false);
  useEffect(() => {
    let current = true;
    void savedSecretOf(clientId).then((secret) => current && setSaved(secret !== ''));
    return () => void (current = false);
  }, [clientId]);
  return saved;
}

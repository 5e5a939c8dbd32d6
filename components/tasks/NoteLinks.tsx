import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { webAddresses } from '@/planner/text/links';
import { Chip } from '@/ui/Button';
import { Cluster } from '@/ui/Stack';
import { showToast } from '@/ui/Toast/toast-state';

const MOST_SHOWN = 10;

/** The web addresses in a task's notes, each a link. */
export function NoteLinks({ notes }: { notes: string }): ReactNode {
  const addresses = webAddresses(notes).slice(0, MOST_SHOWN);
  return (
    addresses.length > 0 && (
      <Cluster gap={6}>
        {addresses.map((address) => (
          <Chip
            small
            key={address}
            role="link"
            href={address}
            text={address}
            icon="link"
            onPress={() =>
              Linking.openURL(address).catch(() => showToast('That address could not be opened.'))
            }
          />
        ))}
      </Cluster>
    )
  );
}

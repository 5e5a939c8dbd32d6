import type { ReactNode } from 'react';

import { lostTextCommands, useCommands } from '@/context/commands';
import { useLostText } from '@/context/lost-text';
import { quoted, shortTitle, SOURCE_NAMES } from '@/planner/tasks/task';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Cluster } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { LostField } from './LostField';

/** Words typed here that gave way to a source, each with the way to get them back. */
export function LostTexts(): ReactNode {
  const { perform } = useCommands();

  return useLostText().map((lost) => {
    const name = shortTitle(lost);
    const where = lost.source === 'local' ? 'at its source' : `in ${SOURCE_NAMES[lost.source]}`;
    return (
      <Card key={lost.id}>
        <Text kind="strong">
          {lost.cause === 'restored'
            ? `The backup had an edit to ${quoted(lost)} that is not ${where}.`
            : `${quoted(lost)} was ${lost.cause} ${where} before your edit got there.`}
        </Text>
        {lost.fields.map((field) => (
          <LostField key={field} lost={lost} field={field} />
        ))}
        <Cluster>
          <Button
            text="Put mine back"
            label={`Put mine back: ${name}`}
            surface="primary"
            onPress={() => perform(lostTextCommands.putBack(lost))}
          />
          <Button
            text="Discard mine"
            label={`Discard mine: ${name}`}
            onPress={() => perform(lostTextCommands.discard(lost))}
          />
        </Cluster>
      </Card>
    );
  });
}

import { type ReactNode, useState } from 'react';

import type { FailedLaunch } from '@/context/launch';
import { causeOf } from '@/planner/cause';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { Interruption } from '../layout/Interruption';

type Problem = FailedLaunch['problem'];

const EXPLANATIONS: Record<Exclude<Problem['kind'], 'refused'>, string> = {
  insecure: 'A browser only stores it for an https address or localhost. Open it at one of those.',
  blocked: 'This browser is blocking site data. Allow site data for this address in its settings.',
  private:
    'This window may not store files, as happens in a private window. Open the planner in an ordinary one.',
  unsupported:
    'This browser lacks the file storage that the planner needs. Use a current Chrome, Edge, Firefox or Safari.',
  engine:
    'Its storage engine, SQLite, did not load. Check that the planner’s server is running and that no extension blocks it.',
  locked: 'Another window still has its files open. Close that window.',
  full: 'Storage is full. Free some space on this device.',
  damaged: 'Its data is damaged. Save the raw files, from which your words may still be recovered.',
};

function explain(problem: Problem): string {
  return problem.kind === 'refused'
    ? problem.cause.replace(/\.?$/, '.')
    : EXPLANATIONS[problem.kind];
}

export function LaunchFailure({ launch }: { launch: FailedLaunch }): ReactNode {
  const { problem, wiping } = launch;
  const [stage, setStage] = useState<'told' | 'saved' | 'confirming'>('told');
  const [failure, setFailure] = useState<string | null>(null);

  function save(): void {
    setFailure(null);
    launch.saveRawFiles().then(
      (saved) => saved && setStage('saved'),
      (error: unknown) => setFailure(`The files could not be saved (${causeOf(error)}).`),
    );
  }

  if (stage === 'confirming') {
    return (
      <Interruption
        title="Start again from nothing?"
        text="The damaged data will be erased from this device. This cannot be undone. Afterwards you can restore a backup in Profile."
      >
        <Button text="Delete everything" surface="danger" onPress={launch.wipe} />
        <Button text="Cancel" onPress={() => setStage('saved')} />
      </Interruption>
    );
  }
  return (
    <Interruption
      title="Your planner could not be opened"
      text={`${explain(problem)}${wiping ? '' : ' Nothing has been changed or deleted.'}`}
      detail={problem.kind === 'damaged' ? problem.cause : undefined}
    >
      <Button text="Retry" surface="primary" onPress={launch.retry} />
      {'cause' in problem && <Button text="Save the raw files" onPress={save} />}
      {failure && <Notice text={failure} tone="danger" centered />}
      {problem.kind === 'damaged' && stage === 'saved' && (
        <Button text="Delete all data" surface="danger" onPress={() => setStage('confirming')} />
      )}
    </Interruption>
  );
}

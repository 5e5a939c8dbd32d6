import { type ReactNode, useState } from 'react';

import { useChangeSettings } from '@/context/settings';
import { Button } from '@/ui/Button';
import { Slide } from '@/ui/Slide';
import type { EntranceSide } from '@/ui/Slide/entrance';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { FILL } from '@/ui/theme/shapes';

import { FlowBar } from '../layout/FlowBar';
import { FlowPage } from '../layout/FlowPage';
import { Question } from '../layout/Question';
import { AppName } from './AppName';
import { PanelPoints, type Point } from './PanelPoints';
import { WaysIn } from './WaysIn';

type Panel = { title: string; subtitle: string; points: Point[] };

const PANELS: readonly [Panel, Panel, Panel] = [
  {
    title: 'Begin with the Power List',
    subtitle: 'Each day opens with a short check-in, before anything else can ask for you.',
    points: [
      { icon: 'heart', text: 'Three things you are grateful for' },
      { icon: 'sparkle', text: 'One thing you look forward to' },
      { icon: 'target', text: 'The four tasks that matter most' },
    ],
  },
  {
    title: 'Keep one master list',
    subtitle: 'Everything you might do waits in one place, so a day only has to hold four.',
    points: [
      { icon: 'plus', text: 'Type a task, or paste a whole list' },
      { icon: 'search', text: 'Find any of them in a few letters' },
      { icon: 'sync', text: 'Swap your Focus 4 when the day changes' },
    ],
  },
  {
    title: 'Bring what you already use',
    subtitle:
      'Link a source to pick your four from the tasks you already keep. It is optional, and can wait.',
    points: [
      { icon: 'list', text: 'Apple Reminders and Google Tasks, both ways' },
      { icon: 'calendar', text: 'Your calendars beside your tasks' },
      { icon: 'person', text: 'No account and no tracking: your words stay on this device' },
    ],
  },
];

export function Welcome(): ReactNode {
  const [{ index, from }, show] = useState<{ index: number; from: EntranceSide | null }>({
    index: 0,
    from: null,
  });
  const { short } = useBreakpoints();
  const changeSettings = useChangeSettings();
  const begin = (): void => changeSettings({ onboarded: true });
  const { title, subtitle, points } = PANELS[index] ?? PANELS[0];
  const last = index === PANELS.length - 1;
  return (
    <>
      <FlowBar
        step={index + 1}
        onBack={index > 0 ? () => show({ index: index - 1, from: 'left' }) : undefined}
        action={
          <Button
            text="Skip"
            surface="plain"
            style={{ maxWidth: 'auto', flexShrink: 0, paddingHorizontal: 10 }}
            onPress={begin}
          />
        }
      />
      <Slide key={index} from={from} style={FILL}>
        <FlowPage
          footer={
            <Button
              text="Next"
              pages
              icon="forward"
              size={short ? 'flowShort' : 'flow'}
              surface="primary"
              onPress={last ? begin : () => show({ index: index + 1, from: 'right' })}
            />
          }
        >
          <AppName />
          <Question title={title} subtitle={subtitle} takesFocus={from !== null} />
          <PanelPoints points={points} />
          <WaysIn />
        </FlowPage>
      </Slide>
    </>
  );
}

import type { DayMoment } from '@/planner/day/day';
import type { ChangeReport } from '@/planner/tasks/change-report';
import type { Writer } from '@/storage/database';

/** What a command did, and the command that takes it back. */
export type Receipt = { report?: ChangeReport; inverse?: Command };

/** One change by the user. It checks its rule, and throws a `Refusal` where that says no. */
export type Command = {
  /** A tick that shows before it is stored. */
  tick?: { id: string; done: boolean };
  /** Its result stays in sight, so it needs no toast. */
  quiet?: boolean;
  /** The user expects rows to move. After any other change, lists hold still. */
  rearranges?: boolean;
  /** For an inverse: the picks that its change took out of their slots. */
  picksAgain?: { id: string; slot: number }[];
  run(writer: Writer, moment: DayMoment): Promise<Receipt>;
};

/** Several changes as one: all happen or none, and the last report is the one that is told. */
export function together(...commands: readonly Command[]): Command {
  return {
    tick: commands.find(({ tick }) => tick)?.tick,
    rearranges: commands.some(({ rearranges }) => rearranges),
    async run(writer, moment) {
      let report: ChangeReport | undefined;
      const inverses: Command[] = [];
      for (const command of commands) {
        const receipt = await command.run(writer, moment);
        report = receipt.report ?? report;
        if (receipt.inverse) inverses.unshift(receipt.inverse);
      }
      return { report, inverse: together(...inverses) };
    },
  };
}

/** The same change with no inverse, such as typed words that another change's Undo must not take. */
export function withoutUndo(command: Command): Command {
  return {
    ...command,
    run: async (writer, moment) => ({ report: (await command.run(writer, moment)).report }),
  };
}

/** A write with nothing to report, as most inverses are. */
export function silently(write: (writer: Writer, moment: DayMoment) => Promise<unknown>): Command {
  return { run: (writer, moment) => write(writer, moment).then(() => ({})) };
}

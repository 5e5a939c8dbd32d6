import type { DayMoment } from '@/planner/day/day';
import type { Deed } from '@/planner/tasks/deed';
import type { Writer } from '@/storage/database';

/** What a command did, where the user should be told, and the command that takes it back. */
export type Receipt = { deed?: Deed; inverse?: Command };

/** One change by the user. It checks its rule, and throws a `Refusal` where that says no. */
export type Command = {
  /** A tick that shows before it is stored. */
  tick?: { id: string; done: boolean };
  run(writer: Writer, moment: DayMoment): Promise<Receipt>;
};

/** Several changes as one: all happen or none, and the last deed is the one that is told. */
export function together(...commands: readonly Command[]): Command {
  return {
    async run(writer, moment) {
      let deed: Deed | undefined;
      const inverses: Command[] = [];
      for (const command of commands) {
        const receipt = await command.run(writer, moment);
        deed = receipt.deed ?? deed;
        if (receipt.inverse) inverses.unshift(receipt.inverse);
      }
      return { deed, inverse: together(...inverses) };
    },
  };
}

/** The same change with no inverse, such as typed words that another change's Undo must not take. */
export function forKeeps(command: Command): Command {
  return { run: async (writer, moment) => ({ deed: (await command.run(writer, moment)).deed }) };
}

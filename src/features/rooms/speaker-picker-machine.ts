import { assign, fromPromise, setup } from 'xstate';
import type { Session } from '../../connection/session';
import { applySpeakerSelection, getMemberIds } from './speaker-selection';

interface PickerInput {
  session: Session;
  /** Any room of the group that the picker edits. */
  roomId: string;
  onConfirmed: () => void;
}

interface PickerContext extends PickerInput {
  /** The user's selection. Null while the picker shows the server's membership. */
  selectedIds: string[] | null;
  /** The speakers that the confirmed selection adds or removes. */
  pendingIds: string[];
}

type PickerEvent = { type: 'toggle'; playerId: string } | { type: 'confirm' };

function getServerIds({ session, roomId }: PickerContext): string[] {
  return getMemberIds(session.playback.getState(), roomId);
}

function getSelectedIds(context: PickerContext): string[] {
  return context.selectedIds ?? getServerIds(context);
}

function getSymmetricDifference(first: string[], second: string[]): string[] {
  return [...first, ...second].filter((id) => first.includes(id) !== second.includes(id));
}

export const speakerPickerMachine = setup({
  types: { input: {} as PickerInput, context: {} as PickerContext, events: {} as PickerEvent },
  actors: {
    applySelection: fromPromise<string | null, PickerContext>(({ input }) =>
      applySpeakerSelection(input.session, input.roomId, getSelectedIds(input)),
    ),
  },
  actions: {
    toggleSpeaker: assign({
      selectedIds: ({ context, event }) =>
        getSymmetricDifference(
          getSelectedIds(context),
          event.type === 'toggle' ? [event.playerId] : [],
        ),
    }),
    markPendingSpeakers: assign({
      pendingIds: ({ context }) =>
        getSymmetricDifference(getSelectedIds(context), getServerIds(context)),
    }),
    showServerMembership: assign({ selectedIds: null, pendingIds: [] }),
  },
  guards: { hasSelection: ({ context }) => getSelectedIds(context).length > 0 },
}).createMachine({
  context: ({ input }) => ({ ...input, selectedIds: null, pendingIds: [] }),
  initial: 'editing',
  states: {
    editing: {
      on: {
        toggle: { actions: 'toggleSpeaker' },
        confirm: { guard: 'hasSelection', target: 'pending' },
      },
    },
    pending: {
      entry: 'markPendingSpeakers',
      exit: 'showServerMembership',
      invoke: {
        src: 'applySelection',
        input: ({ context }) => context,
        onDone: [
          {
            guard: ({ event }) => event.output !== null,
            target: 'confirmed',
            actions: assign({ roomId: ({ context, event }) => event.output ?? context.roomId }),
          },
          // After a refusal or the timeout, the exit action is the rollback.
          { target: 'editing' },
        ],
      },
    },
    confirmed: {
      entry: ({ context }) => context.onConfirmed(),
      on: { toggle: { actions: 'toggleSpeaker', target: 'editing' } },
    },
  },
});

import { updateTailoringAnswers } from './tailoring';
import { setTasksDone } from './taskEdits';
import type { WriteContext } from './WriteContext';

/** Stores whether the funeral has taken place, and sets the done state of `taskIds` to match. */
export function setFuneralHeld(context: WriteContext, taskIds: string[], isHeld: boolean): void {
  setTasksDone(context, taskIds, isHeld);
  updateTailoringAnswers(context, { funeralHeld: isHeld ? 'yes' : undefined });
}

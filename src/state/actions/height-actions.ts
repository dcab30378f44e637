import type { ActionContext } from '../app-state';
import { updateJob } from './job-actions';

/** Re-ranks the active job at `height_m` without a write. null returns to the saved height. */
export function previewHeight({ state }: ActionContext, height_m: number | null): void {
  state.setState({ previewHeight_m: height_m });
}

/** Saves the previewed height, if there is one. After a failure the saved height shows again. */
export async function commitHeight(context: ActionContext): Promise<void> {
  const { activeRecord, previewHeight_m } = context.state.getState();
  if (activeRecord === null || previewHeight_m === null) return;
  try {
    await updateJob(context, activeRecord.job.id, { height_m: previewHeight_m });
  } finally {
    const isSuperseded = context.state.getState().previewHeight_m !== previewHeight_m;
    if (!isSuperseded) previewHeight(context, null);
  }
}

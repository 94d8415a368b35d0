import type { Composition } from '@/features/canvas/utils/composition';
import type { Adapters } from '@/services/adapters';
import { createCollection, type Collection } from '@/services/collection';
import { createId } from '@/utils/create-id';
import { createRequiredContext } from '@/utils/create-required-context';
import { createTaskQueue } from '@/utils/create-task-queue';
import { logHandledError } from '@/utils/errors';
import { renameRecord } from '@/utils/names';
import { yieldToEventLoop } from '@/utils/yield-to-event-loop';

import { writeThumbnail } from '../services/write-thumbnail';
import { getThumbnailPath, momentSchema, type Moment } from '../utils/moment';
import { createMomentName } from '../utils/moment-name';

/**
 * Records are ordered newest first. A thumbnail is written after its record and deleted before it, so an
 * interruption leaves at worst a missing thumbnail, which `renderThumbnail` restores.
 */
export interface MomentStore extends Collection<Moment> {
  /** Resolves once the record is stored; the thumbnail follows. */
  saveMoment(composition: Composition): Promise<Moment>;
  renameMoment(id: string, name: string): Promise<void>;
  deleteMoment(moment: Moment): Promise<void>;
  /** Writes the thumbnail file. Calls for the same Moment share one render, unless it fails. */
  renderThumbnail(moment: Moment): Promise<void>;
}

export function createMomentStore({ storage, files }: Adapters): MomentStore {
  const collection = createCollection(storage, 'moments', momentSchema);
  const enqueueFileTask = createTaskQueue();
  const rendersByMomentId = new Map<string, Promise<void>>();

  async function writeThumbnailIfStored(moment: Moment): Promise<void> {
    await yieldToEventLoop();
    if (collection.state.getState().records.some(({ id }) => id === moment.id)) await writeThumbnail(files, moment);
  }

  function renderThumbnail(moment: Moment): Promise<void> {
    const render = rendersByMomentId.get(moment.id) ?? enqueueFileTask(() => writeThumbnailIfStored(moment));
    rendersByMomentId.set(moment.id, render);
    render.catch(() => rendersByMomentId.delete(moment.id));
    return render;
  }

  async function saveMoment({ params, colors, phase }: Composition): Promise<Moment> {
    const id = createId();
    const createdAt = new Date().toISOString();
    const moment = { id, name: '', params, colors, phase, thumbPath: getThumbnailPath(id), createdAt };
    await collection.update((moments) => {
      // The name has to be unique among the records at the time of the write.
      moment.name = createMomentName(colors, moments);
      return [moment, ...moments];
    });
    renderThumbnail(moment).catch(logHandledError);
    return moment;
  }

  return {
    ...collection,
    saveMoment,
    renderThumbnail,
    renameMoment: (id, name) => collection.update((moments) => renameRecord(moments, id, name)),
    deleteMoment: (moment) =>
      enqueueFileTask(async () => {
        await files.delete(moment.thumbPath);
        rendersByMomentId.delete(moment.id);
        await collection.update((moments) => moments.filter(({ id }) => id !== moment.id));
      }),
  };
}

export const [MomentStoreProvider, useMomentStore] = createRequiredContext<MomentStore>('MomentStore');

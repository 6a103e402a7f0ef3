import { difference } from 'es-toolkit/array';
import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { CaseFormValues } from '@/models/caseForm';
import type { NewComment } from '@/models/community';
import type { KeyValueStorage, PhotoFiles } from '@/models/dependencies';
import { createPartialSchema, USER_KEY_PREFIX } from '@/services/storage/records';

import { createPersistedStore } from './createPersistedStore';

/** What the user has written and not sent. */
export interface DraftState {
  /** By the route of the form's screen. */
  caseForms: Record<string, CaseFormValues | undefined>;
  /** By case id. */
  comments: Record<string, NewComment | undefined>;
  /** The screen that has the camera or library open. Android can end the app meanwhile. */
  pickerRoute: { name: string; params?: object } | null;
}

const caseFormSchema = createPartialSchema<CaseFormValues>({
  title: z.string(),
  story: z.string(),
  accessNote: z.string(),
  safetyNote: z.string(),
  photos: z.array(z.object({})),
});
const commentSchema = createPartialSchema<NewComment>({ text: z.string() });
const routeSchema = z.object({ name: z.string(), params: z.looseObject({}).optional() });

const stateSchema: z.ZodType<DraftState> = z.object({
  caseForms: z.record(z.string(), caseFormSchema.optional().catch(undefined)).catch({}),
  comments: z.record(z.string(), commentSchema.optional().catch(undefined)).catch({}),
  pickerRoute: routeSchema.nullable().catch(null),
});

export function createDraftStore(storage: KeyValueStorage): StoreApi<DraftState> {
  return createPersistedStore(storage, `${USER_KEY_PREFIX}drafts`, stateSchema);
}

/** Undefined `values` delete the draft. */
export function setCaseFormDraft(
  store: StoreApi<DraftState>,
  draftKey: string,
  values: CaseFormValues | undefined,
): void {
  store.setState(({ caseForms }) => ({ caseForms: { ...caseForms, [draftKey]: values } }));
}

/** An undefined `comment` deletes the draft. */
export function setCommentDraft(
  store: StoreApi<DraftState>,
  caseId: string,
  comment: NewComment | undefined,
): void {
  store.setState(({ comments }) => ({ comments: { ...comments, [caseId]: comment } }));
}

function getPhotoFileNames({ caseForms }: DraftState): string[] {
  return Object.values(caseForms)
    .flatMap((values) => values?.photos ?? [])
    .flatMap((photo) => ('fileName' in photo ? [photo.fileName] : []));
}

/** Deletes those of `fileNames` that no draft refers to. */
export function deleteUnusedPhotos(
  state: DraftState,
  photoFiles: PhotoFiles,
  fileNames: string[],
): void {
  difference(fileNames, getPhotoFileNames(state)).forEach(photoFiles.deleteFile);
}

/** Deletes each photo file as soon as no draft refers to it, sign-out included. */
export function subscribeToPhotoRemovals(
  store: StoreApi<DraftState>,
  photoFiles: PhotoFiles,
): void {
  store.subscribe((state, previousState) =>
    deleteUnusedPhotos(state, photoFiles, getPhotoFileNames(previousState)),
  );
}

import {
  CASE_TEXT_LENGTHS,
  COMMENT_LENGTH,
  MAX_PHOTO_COUNT,
  REJECT_REASON_LENGTH,
  REPORT_NOTE_LENGTH,
} from '@/constants/limits';
import { caseFormSchema } from '@/models/caseForm';
import { createEmptyFormValues } from '@/utils/caseForm';

import openApi from '../../server/openapi.json';
import { offsetNorth, TEST_POINT } from '../support/testServer';

const { CaseForm, NewCaseReport, NewComment, Rejection } = openApi.components.schemas;

it.each([
  ['title', CASE_TEXT_LENGTHS.title, CaseForm.properties.title],
  ['story', CASE_TEXT_LENGTHS.story, CaseForm.properties.story],
  ['accessNote', CASE_TEXT_LENGTHS.accessNote, CaseForm.properties.accessNote],
  ['safetyNote', CASE_TEXT_LENGTHS.safetyNote, CaseForm.properties.safetyNote],
  ['a comment', COMMENT_LENGTH, NewComment.properties.text],
  ['a report note', REPORT_NOTE_LENGTH, NewCaseReport.properties.note],
  ['a reject reason', REJECT_REASON_LENGTH, Rejection.properties.reason],
])('limits the length of %s as openapi.json does', (_name, length, { minLength, maxLength }) => {
  expect(length).toEqual({ min: minLength, max: maxLength });
});

it('limits the photo count as openapi.json does', () => {
  expect(MAX_PHOTO_COUNT).toBe(CaseForm.properties.photoIds.maxItems);
});

it.each([
  [1999, true],
  [2001, false],
])('parses a form with an access point at %i m with success %s', (distanceM, expectedSuccess) => {
  const result = caseFormSchema.safeParse({
    ...createEmptyFormValues('id'),
    title: '👻'.repeat(80),
    category: 'cryptid',
    story: 'Drivers report a tall shape at dusk.',
    point: TEST_POINT,
    accessPoint: offsetNorth(TEST_POINT, distanceM),
  });

  expect(result.success).toBe(expectedSuccess);
});

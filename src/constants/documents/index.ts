import type { DocumentId, TextDocument } from '@/models/document';

import { CREDITS_DOCUMENT } from './credits';
import { PRIVACY_DOCUMENT } from './privacy';
import { SAFETY_DOCUMENT } from './safety';
import { TERMS_DOCUMENT } from './terms';

export const DOCUMENTS: Record<DocumentId, TextDocument> = {
  safety: SAFETY_DOCUMENT,
  terms: TERMS_DOCUMENT,
  privacy: PRIVACY_DOCUMENT,
  credits: CREDITS_DOCUMENT,
};

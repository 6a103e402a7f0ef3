import { z } from 'zod';
import { nameSchema } from '../../common/namedSchemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { createTextSchema, idSchema, timestampSchema } from '../../common/schemas.js';

export const commentSchema = nameSchema(
  'Comment',
  z.object({
    id: idSchema,
    caseId: idSchema,
    authorId: idSchema,
    authorName: z.string(),
    text: z.string(),
    hidden: z.boolean().describe("A hidden comment is in its author's list only."),
    reportCount: z.int(),
    createdAt: timestampSchema,
  }),
);

export const commentPageSchema = nameSchema(
  'CommentPage',
  createPageSchema(commentSchema).extend({
    totalCount: z.int().describe('The number of comments that the caller can see, on all pages.'),
  }),
);

export const newCommentSchema = nameSchema(
  'NewComment',
  z.object({ id: idSchema.optional(), text: createTextSchema(1, 1000) }),
);

export type Comment = z.output<typeof commentSchema>;
export type CommentPage = z.output<typeof commentPageSchema>;
export type NewComment = z.output<typeof newCommentSchema>;

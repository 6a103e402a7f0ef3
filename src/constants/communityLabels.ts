import type { Case } from '@/models/case';
import type { CaseReportReason } from '@/models/community';
import type { IconName } from '@/models/icon';
import type { QueueId } from '@/models/moderation';

import type { Tone } from './tones';

export const CASE_STATUS_DETAILS: Record<Case['status'], { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'error' },
  unpublished: { label: 'Unlisted', tone: 'neutral' },
};

export const REPORT_REASON_DETAILS: Record<CaseReportReason, { label: string; icon: IconName }> = {
  private_property: { label: 'Private property', icon: 'hand-left-outline' },
  unsafe: { label: 'Unsafe', icon: 'warning-outline' },
  closed_or_gone: { label: 'Closed or gone', icon: 'lock-closed-outline' },
  wrong_location: { label: 'Wrong location', icon: 'location-outline' },
  offensive: { label: 'Offensive', icon: 'sad-outline' },
  other: { label: 'Something else', icon: 'help-circle-outline' },
};

export const REPORT_REASONS = Object.keys(REPORT_REASON_DETAILS) as CaseReportReason[];

export const QUEUE_DETAILS: Record<QueueId, { title: string; subtitle: string; icon: IconName }> = {
  submissions: {
    title: 'Submissions',
    subtitle: 'Approve or reject',
    icon: 'file-tray-full-outline',
  },
  reportedCases: {
    title: 'Reported cases',
    subtitle: 'Fix or unpublish',
    icon: 'warning-outline',
  },
  reportedComments: {
    title: 'Reported comments',
    subtitle: 'Hide or keep',
    icon: 'chatbubbles-outline',
  },
  imported: { title: 'Imported', subtitle: 'Drafts to complete', icon: 'documents-outline' },
  unpublished: {
    title: 'Unpublished cases',
    subtitle: 'Taken off the map',
    icon: 'eye-off-outline',
  },
  suspendedUsers: {
    title: 'Suspended users',
    subtitle: 'Can’t post or report',
    icon: 'ban-outline',
  },
};

import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import type { NewTripForm } from '@/hooks/trips/useNewTripForm';

import { TripNameDialog } from './TripNameDialog';

export function NewTripDialog({ form }: { form: NewTripForm }): ReactElement | null {
  if (!form.isOpen) return null;
  return (
    <TripNameDialog
      title="Name your trip"
      confirmLabel="Create trip"
      defaultName={`${format(new Date(), 'MMMM')} road trip`}
      isSaving={form.isSaving}
      onSubmit={form.submitName}
      onCancel={form.closeForm}
    />
  );
}

import { useMutation } from '@tanstack/react-query';

import { isListedCase } from '@/utils/case';
import { createGpxFile, type GpxExport } from '@/utils/gpx';

import { useRuntime } from '../common/useRuntime';
import { useToast } from '../common/useToast';

/** Opens the share sheet with a GPX file. A case that is no longer listed is left out. */
export function useShareGpx(): (gpxExport: GpxExport) => void {
  const { shareFile } = useRuntime();
  const { showToast } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (gpxExport: GpxExport) => shareFile(createGpxFile(gpxExport)),
  });

  return (gpxExport) => {
    // Android rejects a second share while the first one's sheet is open.
    if (isPending) return;
    const cases = gpxExport.cases.filter(isListedCase);
    if (cases.length === 0) return showToast({ message: 'There are no listed cases to share.' });
    mutate({ ...gpxExport, cases });
  };
}

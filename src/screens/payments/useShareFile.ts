import type { ExportedFile } from '../../../domain/actions/payments';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

/** Has the server build a file, and hands it to the system's share sheet. */
export function useShareFile(title: string, build: () => Promise<ExportedFile>) {
  const { device } = useServices();
  return useAction(async () => device.share({ title, ...(await build()) }));
}

import { checkInvoice, type ResearchRecord } from '@/lib/api/generated';
import { multipartOptions } from '@/lib/api/multipart';
import { useAnalysis } from '@/lib/research/use-analysis';

export function useInvoiceAnalysis(onSuccess?: (research: ResearchRecord) => void) {
  return useAnalysis<{ vehicleId: string | null }>({
    kind: 'invoice',
    send: (body) => checkInvoice({ body, ...multipartOptions }),
    onSuccess,
  });
}

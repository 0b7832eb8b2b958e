import Sparkles from 'lucide-react-native/icons/sparkles';

import { Notice } from '@/components/ui/notice';

/** States which parts of a result the AI wrote or estimated. */
export function AiNotice({ message }: { message: string }) {
  return <Notice icon={Sparkles} message={message} />;
}
